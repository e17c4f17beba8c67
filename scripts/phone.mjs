// Serves the sample studio to the local network, with the Expo dev server pointed at it.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { buildAll, run } from './prepare.mjs';

const nearby = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const host = process.env.HOST ?? nearby?.address;
if (!host)
  throw new Error('This computer is on no network that a phone could share. Connect to one, or set HOST.');

await buildAll();
const server = spawn(process.execPath, ['dist/cli.js', 'serve', '--sample', '--host', host], {
  stdio: ['ignore', 'inherit', 'inherit'],
});
process.on('exit', () => server.kill());
run('npx expo start --go', {
  cwd: 'app',
  env: { ...process.env, EXPO_PUBLIC_API_URL: `http://${host}:${process.env.PORT ?? 8080}` },
});
process.exit();
