import { afterAll } from 'vitest';
import { startTestServer } from './server';

/** The server of one test file: `const server = await serverForSuite()` at its top. */
export async function serverForSuite(settings: Record<string, string> = {}) {
  const server = await startTestServer(settings);
  afterAll(() => server.close());
  return server;
}
