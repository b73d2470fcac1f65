import type { TestProject } from 'vitest/node';

import { servePreview } from '../../dev/scripts/preview/servePreview';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

export default async function startPreviewServer(project: TestProject) {
  const { url, close } = await servePreview();
  project.provide('previewUrl', url);
  return close;
}
