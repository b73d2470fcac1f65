import { rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

const serverDirectory = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(serverDirectory, 'dist');

await rm(outputDirectory, { recursive: true, force: true });

// The output is flat, so photoWorker.js lies beside the bundle that starts it.
await build({
  absWorkingDir: serverDirectory,
  entryPoints: [
    { in: 'src/main.ts', out: 'main' },
    { in: 'src/vision/photoWorker.ts', out: 'photoWorker' },
    { in: 'src/forecast/import/main.ts', out: 'importForecast' },
  ],
  outdir: outputDirectory,
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'info',
});
