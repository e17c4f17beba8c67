import { Refusal, type Problem } from '@studio/core/contract/problem';

/** The request got no answer, so it may or may not have taken effect. */
export class Unreachable extends Error {
  constructor() {
    super('Cannot reach the server. Check the connection and try again.');
  }
}

/** Any failure in the shape of a refusal. No answer has the code `unreachable`. */
export function problemOf(error: unknown): Problem {
  if (error instanceof Refusal) return error.problem;
  return {
    code: error instanceof Unreachable ? 'unreachable' : 'failed',
    message: error instanceof Error ? error.message : 'Something went wrong',
  };
}
