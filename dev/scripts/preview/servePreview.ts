import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';

import { DEV_DIRECTORY, runExpoExport } from '../expoCli';

export interface PreviewServer {
  url: string;
  close: () => Promise<void>;
}

/** Exports the dev project for the web and serves it, unless `PREVIEW_URL` names a running one. */
export async function servePreview(): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, close: async () => {} };

  const outputDirectory = await mkdtemp(join(tmpdir(), 'sunpace-preview-'));
  await runExpoExport(DEV_DIRECTORY, ['--platform', 'web', '--output-dir', outputDirectory]);

  const server = Fastify({ forceCloseConnections: true });
  await server.register(fastifyStatic, { root: outputDirectory });
  server.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return {
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
