import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const cityRoutes: FastifyPluginAsyncZod = async () => {};
