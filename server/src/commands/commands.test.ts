import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { httpClient } from '../testing/client';
import { scratchSettings } from '../testing/scratch';

const CLI = ['--import', 'tsx', 'server/src/cli.ts'];
const CREATE =
  'create-studio --name Shine --timezone Europe/Warsaw --currency PLN --country PL --admin-name Ola --admin-email ola@example.com'.split(
    ' ',
  );
const run = (args: string[], env: object) =>
  promisify(execFile)(process.execPath, [...CLI, ...args], { env: { ...process.env, ...env } });

async function serve(env: object) {
  const child = spawn(process.execPath, [...CLI, 'serve'], { env: { ...process.env, ...env, PORT: '0' } });
  const exited = once(child, 'exit');
  const kill = async () => void (child.kill('SIGKILL'), await exited);
  onTestFinished(kill);
  let output = '';
  const url = await new Promise<string>((resolve) =>
    child.stdout.on('data', (chunk) => {
      const found = /is at (\S+)\/app\//.exec((output += chunk));
      if (found) resolve(found[1]);
    }),
  );
  return { url, kill };
}

test(
  'commands reach a running server, a second server is refused, and a kill loses nothing',
  { timeout: 180_000 },
  async () => {
    const { env, remove } = await scratchSettings({ embedded: true });
    onTestFinished(async () => void (await remove()));
    const first = await serve(env);
    const { stdout } = await run(CREATE, env);
    const password = 'a long password';
    await httpClient(first.url).post('/auth/accept-invite', {
      token: stdout.trim().split('/').at(-1),
      password,
    });
    await expect(run(['serve'], { ...env, PORT: '0' })).rejects.toThrow('Another process is using the data');

    await first.kill();
    const { user } = await httpClient((await serve(env)).url).post('/auth/login', {
      email: 'ola@example.com',
      password,
    });
    expect(user).toMatchObject({ name: 'Ola', role: 'admin' });
  },
);

test('real data is not served in plain HTTP beyond loopback', async () => {
  await expect(run(['serve'], { HOST: '0.0.0.0' })).rejects.toThrow('Refusing to serve real data');
});
