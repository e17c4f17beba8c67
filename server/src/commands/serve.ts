import type { Config } from '../config';
import { ensureSample } from '../sample/ensureSample';
import { startServer } from '../serve';
import { acceptCommands } from './createStudio';
import { lockDataDir } from './lock';

function refusePlainHttp({ sample, HOST, TLS_CERT, TRUST_PROXY }: Config): void {
  if (sample || TLS_CERT || TRUST_PROXY || /^(localhost|::1|127(\.\d+){3})$/.test(HOST)) return;
  throw new Error(
    `Refusing to serve real data on ${HOST} in plain HTTP. Set TLS_CERT and TLS_KEY, or TRUST_PROXY behind an HTTPS proxy.`,
  );
}

export async function serveCommand(config: Config): Promise<string> {
  refusePlainHttp(config);
  const lock = config.DATABASE_URL ? undefined : await lockDataDir(config.DATA_DIR);
  if (!lock && !config.DATABASE_URL)
    throw new Error(`Another process is using the data in ${config.DATA_DIR}. Stop it first.`);

  const starting = startServer(config);
  const services = starting.then((server) => server.services);
  if (lock) acceptCommands(lock, services);
  const [server] = await Promise.all([starting, services]);
  const signIns = config.sample ? await ensureSample(server.services) : [];

  const stop = (): void => void server.close().finally(() => process.exit());
  process.once('SIGINT', stop).once('SIGTERM', stop);
  return [`Detailing Studio is at ${server.url}/app/`, ...signIns].join('\n');
}
