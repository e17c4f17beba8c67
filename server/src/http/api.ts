import { VERSION_HEADER, type AnswerOf, type Endpoint, type ParsedOf } from '@studio/core/contract/endpoint';
import { problemSchema, Refusal } from '@studio/core/contract/problem';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Entered } from '../database/transactions';
import { createScope, type UserScope } from '../scope';
import type { Services } from '../services';
import { callerOf } from './authenticate';
import { answerOnce } from './idempotency';

type Work<T> = (scope: UserScope) => Promise<T>;

/** A request whose handler opens its own transactions. */
export type Exchange<E extends Endpoint> = ParsedOf<E> & {
  request: FastifyRequest;
  reply: FastifyReply;
  read: <T>(work: Work<T>) => Promise<T>;
  write: <T>(work: Work<T>) => Promise<T>;
  /** The write that produces the answer. A repeat with the same Idempotency-Key gets the stored answer instead. */
  writeAnswer: (work: Work<AnswerOf<E>>) => Promise<AnswerOf<E>>;
};

export type Api = {
  services: Services;
  /** For what is not JSON: pages and files. Such a route needs `config: { public: true }` to skip sign-in. */
  fastify: FastifyInstance;
  /** Runs the handler in one transaction as the signed-in user: a read for GET, otherwise a write. */
  route: <E extends Endpoint>(
    endpoint: E,
    handler: (scope: UserScope, input: ParsedOf<E>) => Promise<AnswerOf<E>>,
  ) => void;
  /** For public routes, uploads and slow work. The handler may also send through `reply` and return that. */
  exchange: <E extends Endpoint>(
    endpoint: E,
    handler: (exchange: Exchange<E>) => Promise<AnswerOf<E> | FastifyReply>,
  ) => void;
};

function createExchange<E extends Endpoint>(
  services: Services,
  endpoint: E,
  request: FastifyRequest,
  reply: FastifyReply,
): Exchange<E> {
  function scopeFor(entered: Entered): UserScope {
    if (endpoint.access === 'admin' && entered.role !== 'admin') {
      throw new Refusal(403, { code: 'admin_only', message: 'Only an administrator can do this' });
    }
    const { studioId, userId } = callerOf(request);
    return createScope(services, studioId, entered, userId) as UserScope;
  }

  async function write<T>(work: Work<T>): Promise<T> {
    const [result, version] = await services.db.write(
      callerOf(request),
      async (writing) => [await work(scopeFor(writing)), writing.version] as const,
    );
    void reply.header(VERSION_HEADER, version);
    return result;
  }

  return {
    ...({ params: request.params, query: request.query, body: request.body } as unknown as ParsedOf<E>),
    request,
    reply,
    read: (work) => services.db.read(callerOf(request), (entered) => work(scopeFor(entered))),
    write,
    writeAnswer: (work) => write((scope) => answerOnce(scope, request, endpoint.response, () => work(scope))),
  };
}

export function createApi(fastify: FastifyInstance, services: Services): Api {
  const exchange: Api['exchange'] = (endpoint, handler) => {
    const {
      method,
      path,
      summary,
      access,
      params,
      query,
      body,
      multipart,
      response,
      status = 200,
    } = endpoint;
    fastify.route({
      method,
      url: path,
      config: { public: access === 'public', endpoint },
      schema: {
        summary,
        tags: [path.split('/')[1] ?? ''],
        ...(access === 'admin' && { description: 'Administrators only.' }),
        ...(access === 'public' && { security: [] }),
        ...(multipart && { consumes: ['multipart/form-data'] }),
        ...(params && { params }),
        ...(query && { querystring: query }),
        ...(body && { body }),
        response: { [status]: response, '4xx': problemSchema },
      },
      handler: (request, reply) => handler(createExchange(services, endpoint, request, reply.code(status))),
    });
  };

  return {
    services,
    fastify,
    exchange,
    route: (endpoint, handler) =>
      exchange(endpoint, (input) =>
        (endpoint.method === 'GET' ? input.read : input.writeAnswer)((scope) => handler(scope, input)),
      ),
  };
}
