// The detailing-studio command, from a checkout.
import { buildServer, buildWeb, install } from './prepare.mjs';

await install();
await buildServer();
if (process.argv[2] === 'serve') await buildWeb();
await import('../dist/cli.js');
