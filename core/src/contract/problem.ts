import { z } from 'zod';

/** The body of every refusal. Some codes add keys of their own, such as `nextFreeSlot`. */
export const problemSchema = z.looseObject({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type Problem = z.output<typeof problemSchema>;

/** A request that was turned down, thrown by rules and handlers and rebuilt by the app's client. */
export class Refusal extends Error {
  readonly status: number;
  readonly problem: Problem;

  constructor(status: number, problem: Problem) {
    super(problem.message);
    this.status = status;
    this.problem = problem;
  }
}

export function badInput(fields: Record<string, string>): Refusal {
  return new Refusal(400, {
    code: 'invalid',
    message: Object.values(fields)[0] ?? 'Check the input',
    fields,
  });
}

export function notFound(what: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `This ${what} does not exist, or was deleted` });
}

export function ruleRefuses(code: string, message: string, details: Record<string, unknown> = {}): Refusal {
  return new Refusal(409, { ...details, code, message });
}

/** The first message for each dotted field path. */
export function fieldMessages(
  issues: readonly { path: readonly PropertyKey[]; message: string }[],
): Record<string, string> {
  const messages = new Map<string, string>();
  for (const { path, message } of issues) {
    const field = path.join('.') || 'body';
    if (!messages.has(field)) messages.set(field, message);
  }
  return Object.fromEntries(messages);
}
