import { fileURLToPath } from 'node:url';

// The bundled command is dist/cli.js, and the build copies the migrations and the web app beside it.
const bundled = !import.meta.url.endsWith('.ts');
const locate = (inBundle: string, inSource: string): string =>
  fileURLToPath(new URL(bundled ? inBundle : inSource, import.meta.url));

export const MIGRATIONS_DIR = locate('migrations', '../migrations');
export const WEB_APP_DIR = locate('web', '../../dist/web');
