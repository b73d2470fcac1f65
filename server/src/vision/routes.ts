import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const visionRoutes: FastifyPluginAsyncZod = async () => {};
