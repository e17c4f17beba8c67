import { describe, expect, test } from 'vitest';
import { httpClient } from '../testing/client';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();
const signIn = ({ email, password }: { email: string; password: string }) =>
  server.anonymous.send('POST', '/auth/login', { email, password });
const refresh = (refreshToken: string) => server.anonymous.send('POST', '/auth/refresh', { refreshToken });
const choosePassword = (link: string, password: string) =>
  fetch(link, { method: 'POST', body: new URLSearchParams({ password }) });

describe('sign-in', () => {
  test('ignores the case of the email and spaces around it', async () => {
    const { admin } = await server.emptyStudio();
    const { body } = await signIn({ ...admin, email: ` ${admin.email.toUpperCase()} ` });
    expect(await httpClient(server.url, body.accessToken).get('/me')).toMatchObject({ id: admin.user.id });
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const { admin } = await server.emptyStudio();
    const wrong = await signIn({ ...admin, password: 'not the password' });
    const unknown = await signIn({ ...admin, email: 'nobody@example.com' });
    expect(wrong).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    expect(unknown).toMatchObject({ status: 401, body: wrong.body });
  });

  test('tells of a deactivation only after the right password', async () => {
    const studio = await server.emptyStudio();
    const employee = await studio.addEmployee();
    await studio.admin.patch(`/users/${employee.user.id}`, { active: false });
    expect((await signIn({ ...employee, password: 'not the password' })).status).toBe(401);
    expect(await signIn(employee)).toMatchObject({ status: 403, body: { code: 'account_disabled' } });
    expect((await refresh(employee.refreshToken)).status).toBe(403);
  });

  test('is limited after ten wrong passwords, but not for colleagues at the same address', async () => {
    const studio = await server.emptyStudio();
    const employee = await studio.addEmployee();
    for (let attempt = 0; attempt < 10; attempt++) {
      expect((await signIn({ ...employee, password: 'a typo' })).status).toBe(401);
    }
    expect(await signIn(employee)).toMatchObject({ status: 429, body: { code: 'rate_limited' } });
    expect((await signIn(studio.admin)).status).toBe(200);
  });
});

describe('a session', () => {
  test('survives a refresh whose answer was lost', async () => {
    const { admin } = await server.emptyStudio();
    await refresh(admin.refreshToken);
    const repeated = await refresh(admin.refreshToken);
    expect(repeated.status).toBe(200);
    expect((await refresh(repeated.body.refreshToken)).status).toBe(200);
  });

  test('ends when a refresh token is used after its successor', async () => {
    const { admin } = await server.emptyStudio();
    const second = await refresh(admin.refreshToken);
    const third = await refresh(second.body.refreshToken);
    expect((await refresh(admin.refreshToken)).status).toBe(401);
    expect((await refresh(third.body.refreshToken)).status).toBe(401);
  });

  test('ends on sign-out', async () => {
    const { admin } = await server.emptyStudio();
    await admin.post('/auth/logout');
    expect((await admin.send('GET', '/me')).status).toBe(401);
    expect((await refresh(admin.refreshToken)).status).toBe(401);
  });

  test('ends when the password is changed on another phone', async () => {
    const { admin } = await server.emptyStudio();
    const other = await signIn(admin);
    await admin.post('/me/password', { currentPassword: admin.password, password: 'a brand new password' });
    expect((await refresh(other.body.refreshToken)).status).toBe(401);
    expect((await admin.send('GET', '/me')).status).toBe(200);
  });
});

describe('a password link', () => {
  test('works once, and a password that is too short does not use it up', async () => {
    const { admin } = await server.emptyStudio();
    const { email, inviteUrl } = await admin.post('/users', {
      name: 'Nina New',
      email: 'nina@example.com',
      role: 'employee',
    });
    expect((await choosePassword(inviteUrl, 'short')).status).toBe(400);
    expect(await (await choosePassword(inviteUrl, 'foam and rinse')).text()).toContain('Password set');
    expect(await (await choosePassword(inviteUrl, 'a second try')).text()).toContain('used or has expired');
    expect((await signIn({ email, password: 'foam and rinse' })).status).toBe(200);
  });

  test('replaces the one before it, and its use ends the old sessions', async () => {
    const studio = await server.emptyStudio();
    const employee = await studio.addEmployee();
    const first = await studio.admin.post(`/users/${employee.user.id}/password-link`);
    const second = await studio.admin.post(`/users/${employee.user.id}/password-link`);
    expect((await fetch(first.inviteUrl)).ok).toBe(false);
    expect((await choosePassword(second.inviteUrl, 'foam and rinse')).ok).toBe(true);
    expect((await employee.send('GET', '/me')).status).toBe(401);
  });
});
