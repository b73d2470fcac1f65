import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';

/** Answers in place of the file server by returning the reply that it has sent. */
type Interceptor = (request: FastifyRequest, reply: FastifyReply) => FastifyReply | undefined;

/** Serves a directory on a loopback port, with byte ranges, and records the requests. */
export async function startFileServer(rootDirectory: string, intercept?: Interceptor) {
  const requests: { method: string; url: string; range: string | undefined }[] = [];
  const server = Fastify({ forceCloseConnections: true });
  server.addHook('onRequest', async (request, reply) => {
    requests.push({ method: request.method, url: request.url, range: request.headers.range });
    return intercept?.(request, reply);
  });
  await server.register(fastifyStatic, { root: rootDirectory });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, requests, close: () => server.close() };
}
