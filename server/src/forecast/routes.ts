import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const forecastRoutes: FastifyPluginAsyncZod = async () => {};
