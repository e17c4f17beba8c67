import { z } from 'zod';

export type Method = 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';

/** One route of the API. The server validates and documents with it, and the app is typed by it. */
export type Endpoint = {
  method: Method;
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** Any signed-in user may call it unless this says otherwise. */
  access?: 'public' | 'admin';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Takes multipart form data with a `file` part, in place of JSON. */
  multipart?: true;
  response: z.ZodType;
  /** 200 unless given. */
  status?: 201;
};

export const endpoint = <E extends Endpoint>(definition: E): E => definition;

type Part = 'params' | 'query' | 'body';
type PartsOf<E extends Endpoint> = Part & keyof E;

/** What a caller passes. */
export type InputOf<E extends Endpoint> = { [P in PartsOf<E>]: z.input<E[P]> };
/** What a handler gets, after validation. */
export type ParsedOf<E extends Endpoint> = { [P in PartsOf<E>]: z.output<E[P]> };
export type AnswerOf<E extends Endpoint> = z.output<E['response']>;

export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

/** Each write answers with the studio's change counter in this header. */
export const VERSION_HEADER = 'studio-version';

export function fillPath(path: string, params: unknown): string {
  const values = (params ?? {}) as Record<string, string>;
  return path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(values[name] ?? ''));
}
