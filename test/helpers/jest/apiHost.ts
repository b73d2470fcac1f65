import Fastify from 'fastify';

import type { TestServer } from '../createTestServer';

// The server's modules load while Jest loads the app's. A failure is reported to the first test.
const testServerModule = import('../createTestServer');
testServerModule.catch(() => undefined);

const servers = new Map<string, TestServer>();
const host = Fastify({ forceCloseConnections: true });

host.post<{ Querystring: { now: string } }>('/servers', async ({ query }) => {
  const { createTestServer } = await testServerModule;
  const server = await createTestServer({ now: query.now });
  servers.set(server.url, server);
  return server.url;
});

host.delete<{ Querystring: { url: string } }>('/servers', async ({ query }) => {
  const server = servers.get(query.url);
  servers.delete(query.url);
  await server?.close();
  return '';
});

// However Jest ends, the channel closes, and the remaining databases are dropped.
process.on('SIGINT', () => undefined);
process.on('disconnect', async () => {
  await host.close();
  await Promise.all([...servers.values()].map((server) => server.close()));
  process.exit();
});

process.send?.(await host.listen({ host: '127.0.0.1', port: 0 }));
