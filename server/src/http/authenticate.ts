import type { Endpoint } from '@studio/core/contract/endpoint';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { signInAgain } from '../auth/refusals';
import type { Caller, Tokens } from '../auth/tokens';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyContextConfig {
    public?: boolean;
    endpoint?: Endpoint;
  }
}

/** Every route needs an access token unless it opts out. Each transaction then checks that the user is active. */
export function requireSignIn(fastify: FastifyInstance, tokens: Tokens): void {
  fastify.decorateRequest('caller', null);
  fastify.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    request.caller = await tokens.readAccess(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
  });
}

export function callerOf(request: FastifyRequest): Caller {
  if (!request.caller) throw signInAgain();
  return request.caller;
}
