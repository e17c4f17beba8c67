import type { FastifyInstance } from 'fastify';
import type { Config } from './config';
import { buildApp } from './http/app';
import { openServices, type Services } from './services';

export type RunningServer = {
  url: string;
  services: Services;
  fastify: FastifyInstance;
  close: () => Promise<void>;
};

export async function startServer(config: Config): Promise<RunningServer> {
  const services = await openServices(config);
  const fastify = await buildApp(services);
  const close = async (): Promise<void> => {
    await fastify.close();
    await services.close();
  };
  try {
    return { url: await fastify.listen({ host: config.HOST, port: config.PORT }), services, fastify, close };
  } catch (error) {
    await close();
    throw error;
  }
}
