import { STATION_BUSY } from '@studio/core/bookings/api';
import { badInput, fieldMessages, Refusal, ruleRefuses } from '@studio/core/contract/problem';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { accountDisabled, signInAgain } from '../auth/refusals';

/** By SQLSTATE. The DS codes come from `enter_studio`. */
const DATABASE_REFUSALS: Record<string, () => Refusal> = {
  DS401: signInAgain,
  DS403: accountDisabled,
  '23P01': () => ruleRefuses('station_busy', STATION_BUSY),
  '23505': () => ruleRefuses('already_exists', 'A record with this id or value exists already'),
  '23503': () =>
    new Refusal(404, { code: 'not_found', message: 'A record that this refers to does not exist' }),
};

const CODE_BY_STATUS: Record<number, string> = { 404: 'not_found', 413: 'too_large', 429: 'rate_limited' };

/** The refusal that an error stands for, or undefined if it is the server's own fault. */
export function toRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const issues = error.validation.map(({ instancePath, message = 'Not valid' }) => ({
      path: instancePath.split('/').filter(Boolean),
      message,
    }));
    return badInput(fieldMessages(issues));
  }
  const status = error.statusCode ?? 500;
  if (status >= 500) return DATABASE_REFUSALS[error.code]?.();
  const code = CODE_BY_STATUS[status];
  return new Refusal(code ? status : 400, { code: code ?? 'invalid', message: error.message });
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (refusal) return void reply.code(refusal.status).type('application/json').send(refusal.problem);
  // Only the stack and the code: a database error's other fields quote the row.
  request.log.error(
    { route: request.routeOptions.url, code: error.code, stack: error.stack },
    'Request failed',
  );
  void reply
    .code(500)
    .type('application/json')
    .send({ code: 'server_error', message: 'The server could not do this. Try again.' });
}
