import { buildAll } from './prepare.mjs';

await buildAll();
