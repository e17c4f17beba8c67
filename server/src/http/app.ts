import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import serveStatic from '@fastify/static';
import swagger from '@fastify/swagger';
import { LIMITS } from '@studio/core/limits';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { readFileSync } from 'node:fs';
import { FEATURES } from '../features';
import { WEB_APP_DIR } from '../paths';
import type { Services } from '../services';
import { createApi } from './api';
import { requireSignIn } from './authenticate';
import { answerError } from './errors';

const PUBLIC = { config: { public: true }, schema: { hide: true } };
/** For requests without a token. High enough for a whole studio behind one address. */
const ANONYMOUS_PER_MINUTE = 1200;

async function serveWebApp(fastify: FastifyInstance): Promise<void> {
  fastify.addHook('onRoute', (route) => {
    route.config = { ...route.config, public: true };
  });
  await fastify.register(serveStatic, { root: WEB_APP_DIR, prefix: '/app', redirect: true });
}

/** Builds the HTTP server without listening. */
export async function buildApp(services: Services): Promise<FastifyInstance> {
  const { config } = services;
  const fastify = Fastify({
    logger: { level: 'warn' },
    // Addresses hold search terms and link tokens.
    logController: new LogController({ disableRequestLogging: true }),
    https:
      config.TLS_CERT && config.TLS_KEY
        ? { cert: readFileSync(config.TLS_CERT), key: readFileSync(config.TLS_KEY) }
        : null,
    trustProxy: config.TRUST_PROXY === 'true' || config.TRUST_PROXY,
    bodyLimit: LIMITS.bodyBytes,
    frameworkErrors: answerError,
  });
  fastify.setValidatorCompiler(validatorCompiler);
  fastify.setSerializerCompiler(serializerCompiler);
  fastify.setErrorHandler(answerError);
  fastify.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ code: 'not_found', message: 'No such route' }),
  );

  await fastify.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        frameSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  requireSignIn(fastify, services.tokens);
  await fastify.register(rateLimit, {
    timeWindow: 60_000,
    max: (request) => (request.caller ? config.RATE_LIMIT_PER_MINUTE : ANONYMOUS_PER_MINUTE),
    keyGenerator: ({ caller, ip }) => (caller ? caller.studioId + caller.userId : ip),
  });
  await fastify.register(multipart);
  await fastify.register(swagger, {
    openapi: {
      info: { title: 'Detailing Studio API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
      security: [{ bearer: [] }],
    },
    transform: jsonSchemaTransform,
  });

  await fastify.register(serveWebApp);
  fastify.get('/', PUBLIC, (_request, reply) => reply.redirect('/app/'));
  fastify.get('/openapi.json', PUBLIC, () => fastify.swagger());
  fastify.get('/health', PUBLIC, async () => {
    await services.db.pool.query('select');
    return { ok: true };
  });

  const api = createApi(fastify, services);
  for (const addRoutes of FEATURES) addRoutes(api);
  return fastify;
}
