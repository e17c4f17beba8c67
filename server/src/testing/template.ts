import { readConfig } from '../config';
import { openDatabase } from '../database/open';
import { scratchSettings } from './scratch';

/** Global set-up: migrates one embedded database, which each test file then copies. */
export default async function makeTemplate() {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const { env, remove } = await scratchSettings();
  await (await openDatabase(readConfig(env))).close();
  process.env.TEST_TEMPLATE_DIR = env.DATA_DIR;
  return async () => void (await remove());
}
