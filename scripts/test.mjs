import { buildServer, buildWeb, install, run } from './prepare.mjs';

await install();
await buildServer();
run('npx vitest run');
run('npm test --if-present -w app');

const { tsImport } = await import('tsx/esm/api');
const { findChromium } = await tsImport('../e2e/support/chromium.ts', import.meta.url);
if (findChromium()) {
  await buildWeb();
  run('npx playwright test');
} else {
  console.log('Browser tests were skipped. To run them, install Chromium or Chrome, or set CHROMIUM_PATH.');
}
