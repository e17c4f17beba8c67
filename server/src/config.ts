import { fieldMessages } from '@studio/core/contract/problem';
import { resolve } from 'node:path';
import { z } from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` }).optional();
const whole = (min: number, max: number) => z.coerce.number('must be a number').int().min(min).max(max);

const settings = z.object({
  PORT: whole(0, 65_535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((dir) => resolve(dir)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be an address like postgres://user:password@host/database')
    .optional(),
  PUBLIC_URL: address(/^https?$/, 'https://studio.example.com').transform((url) => url?.replace(/\/+$/, '')),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().optional(),
  SMS_URL: address(/^https?$/, 'http://127.0.0.1:13013/cgi-bin/sendsms?username=u&password=p'),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  RATE_LIMIT_PER_MINUTE: whole(1, 1e9).default(1200),
});

export type Config = z.output<typeof settings> & {
  /** Serving the sample studio, whose messages go to a folder and never to a gateway. */
  sample: boolean;
};

/** Reads and checks the settings. An empty variable counts as unset. */
export function readConfig(env: NodeJS.ProcessEnv): Config {
  const read = settings.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (read.success) return { ...read.data, sample: false };
  const lines = Object.entries(fieldMessages(read.error.issues)).map(
    ([name, message]) => `${name}: ${message}`,
  );
  throw new Error(lines.join('\n'));
}
