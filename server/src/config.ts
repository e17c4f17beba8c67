import { fieldMessages } from '@studio/core/contract/problem';
import { resolve } from 'node:path';
import { z } from 'zod';

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address like ${example}` }).optional();
const whole = (min: number, max: number) => z.coerce.number('must be a number').int().min(min).max(max);

const settings = z
  .object({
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
    PUBLIC_URL: address(/^https?$/, 'https://studio.example.com').transform((url) =>
      url?.replace(/\/+$/, ''),
    ),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .optional()
      .transform((proxies) => (proxies === 'false' ? undefined : proxies)),
    RATE_LIMIT_PER_MINUTE: whole(1, 1e9).default(1200),
  })
  .refine(({ TLS_CERT, TLS_KEY }) => !TLS_CERT === !TLS_KEY, {
    path: ['TLS_CERT'],
    message: 'must be set together with TLS_KEY',
  });

export type Config = z.output<typeof settings> & {
  /** Serving the sample studio, which may use plain HTTP on any address. */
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

/** The sample ignores every setting but the port, and has a directory of its own, so it can never meet real data. */
export function sampleConfig({ PORT }: NodeJS.ProcessEnv): Config {
  return { ...readConfig({ PORT, DATA_DIR: '.sample' }), sample: true };
}
