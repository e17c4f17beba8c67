import { fieldMessages } from '@studio/core/contract/problem';
import type { Server } from 'node:http';
import type { Config } from '../config';
import { openServices, type Services } from '../services';
import { createStudio, newStudio } from '../studios/createStudio';
import { answerOnLock, askLockHolder, lockDataDir } from './lock';

const optionName = (field: string): string =>
  field === 'adminPassword'
    ? 'ADMIN_PASSWORD'
    : `--${field.replace(/[A-Z]/, (letter) => `-${letter.toLowerCase()}`)}`;

async function create(services: Services, input: unknown): Promise<string> {
  const read = newStudio.safeParse(input);
  if (!read.success) {
    throw new Error(
      Object.entries(fieldMessages(read.error.issues))
        .map(([field, message]) => `${optionName(field)}: ${message}`)
        .join('\n'),
    );
  }
  const { inviteUrl } = await createStudio(services, read.data);
  const { name, adminEmail } = read.data;
  if (!inviteUrl) return `Created ${name}. Sign in as ${adminEmail}.`;
  const { HOST, PORT, TLS_CERT } = services.config;
  const link = new URL(
    inviteUrl,
    `${TLS_CERT ? 'https' : 'http'}://${HOST.includes(':') ? `[${HOST}]` : HOST}:${PORT}`,
  );
  return `Created ${name}. ${adminEmail} sets a password with this link, within 7 days:\n${link.href}`;
}

/** Lets `create-studio` work while this process holds the embedded database. */
export function acceptCommands(lock: Server, services: Promise<Services>): void {
  answerOnLock(lock, async (input) => create(await services, input));
}

export async function createStudioCommand(config: Config, input: unknown): Promise<string> {
  const lock = config.DATABASE_URL ? undefined : await lockDataDir(config.DATA_DIR);
  if (!lock && !config.DATABASE_URL) return askLockHolder(config.DATA_DIR, input);
  lock?.on('request', (_request, response) =>
    response.writeHead(503).end('Another command is using this data. Try again.'),
  );
  try {
    const services = await openServices(config);
    return await create(services, input).finally(services.close);
  } finally {
    lock?.close();
  }
}
