import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';

const server = await serverForSuite();

test.each([{ active: false }, { role: 'employee' }])(
  'the last administrator is refused %o',
  async (change) => {
    const studio = await server.emptyStudio();
    const stepDown = () => studio.admin.send('PATCH', `/users/${studio.admin.user.id}`, change);
    await studio.admin.post('/users', {
      name: 'Not Yet Joined',
      email: `${studio.id}@example.com`,
      role: 'admin',
    });
    expect(await stepDown()).toMatchObject({ status: 409, body: { code: 'last_admin' } });

    await studio.addEmployee({ role: 'admin' });
    expect(await stepDown()).toMatchObject({ status: 200, body: change });
  },
);

test('an email that has an account is refused at its field', async () => {
  const { admin } = await server.emptyStudio();
  const answer = await admin.send('POST', '/users', { name: 'Twin', email: admin.email, role: 'employee' });
  expect(answer).toMatchObject({ status: 409, body: { fields: { email: expect.any(String) } } });
});

test('reactivating an employee does not bring their old sessions back', async () => {
  const studio = await server.emptyStudio();
  const employee = await studio.addEmployee();
  await studio.admin.patch(`/users/${employee.user.id}`, { active: false });
  await studio.admin.patch(`/users/${employee.user.id}`, { active: true });
  expect((await employee.send('GET', '/me')).status).toBe(401);
});
