import { once } from 'node:events';
import { chmod, mkdir, rm } from 'node:fs/promises';
import { createServer, request, type Server } from 'node:http';
import { connect } from 'node:net';
import { join, relative } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

/** Socket addresses hold 104 bytes on macOS, and a longer path is cut short without a word. */
const LONGEST_SOCKET_PATH = 100;

function socketPath(dataDir: string): string {
  const absolute = join(dataDir, 'lock.sock');
  const path = [absolute, relative('.', absolute)].find(
    (candidate) => Buffer.byteLength(candidate) <= LONGEST_SOCKET_PATH,
  );
  if (!path) throw new Error(`DATA_DIR must be at most ${LONGEST_SOCKET_PATH - 10} bytes long: ${dataDir}`);
  return path;
}

async function isHeld(path: string): Promise<boolean> {
  const probe = connect(path);
  try {
    await once(probe, 'connect');
    return true;
  } catch (error) {
    return !['ENOENT', 'ECONNREFUSED'].includes((error as NodeJS.ErrnoException).code ?? '');
  } finally {
    probe.destroy();
  }
}

/** Lets one process at a time replace a dead socket. A turn that lasts seconds belonged to a killed process. */
async function takeTurn(marker: string): Promise<void> {
  for (let tries = 0; tries < 100; tries++) {
    if (
      await mkdir(marker).then(
        () => true,
        () => false,
      )
    )
      return;
    await sleep(50);
  }
}

/**
 * Locks the embedded database's directory, or gives undefined if another process holds it.
 * The lock is a listening socket, so it dies with its process, and commands can reach its holder.
 */
export async function lockDataDir(dataDir: string): Promise<Server | undefined> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const path = socketPath(dataDir);
  const marker = join(dataDir, 'locking');
  await takeTurn(marker);
  try {
    if (await isHeld(path)) return undefined;
    await rm(path, { force: true });
    const lock = createServer().listen(path);
    await once(lock, 'listening');
    await chmod(path, 0o600);
    return lock;
  } finally {
    await rm(marker, { recursive: true, force: true });
  }
}

/** Has the lock's holder answer what `askLockHolder` sends. */
export function answerOnLock(lock: Server, answer: (input: unknown) => Promise<string>): void {
  lock.on('request', (incoming, response) => {
    json(incoming)
      .then(answer)
      .then(
        (output) => response.end(output),
        (error: Error) => response.writeHead(500).end(error.message),
      );
  });
}

export function askLockHolder(dataDir: string, input: unknown): Promise<string> {
  return new Promise((resolve, reject) => {
    request({ socketPath: socketPath(dataDir), method: 'POST', agent: false }, (response) => {
      text(response).then(
        (output) => (response.statusCode === 200 ? resolve(output) : reject(new Error(output))),
        reject,
      );
    })
      .on('error', reject)
      .end(JSON.stringify(input));
  });
}
