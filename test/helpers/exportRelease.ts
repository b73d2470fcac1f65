import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { ROOT_DIRECTORY, runExpoExport } from '../../dev/scripts/expoCli';

export interface ReleaseExport {
  bundleBytes: number;
  assetBytes: number;
  /** Every module of the bundle, relative to the repository root. */
  sourcePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

async function readJson<Value>(path: string): Promise<Value> {
  return JSON.parse(await readFile(path, 'utf8'));
}

/** Exports the production app for `platform` into a temporary directory and describes the result. */
export async function exportRelease(
  platform: 'ios' | 'android',
  format: 'bytecode' | 'javascript',
): Promise<ReleaseExport> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'sunpace-release-'));
  const getSize = async (path: string) => (await stat(join(outputDirectory, path))).size;
  const exportArguments = [
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--source-maps',
  ];
  if (format === 'javascript') exportArguments.push('--no-bytecode');

  try {
    await runExpoExport(ROOT_DIRECTORY, exportArguments, {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    });
    const metadata = await readJson<ExportMetadata>(join(outputDirectory, 'metadata.json'));
    const files = metadata.fileMetadata[platform];
    if (!files) throw new Error(`the export has no bundle for ${platform}`);

    const mapPath = join(outputDirectory, `${files.bundle}.map`);
    const { sources } = await readJson<{ sources: string[] }>(mapPath);
    const assetPaths = new Set(files.assets.map(({ path }) => path));
    const assetSizes = await Promise.all([...assetPaths].map(getSize));
    return {
      bundleBytes: await getSize(files.bundle),
      assetBytes: assetSizes.reduce((total, size) => total + size, 0),
      sourcePaths: sources.map((path) => path.replace(ROOT_DIRECTORY, '').replace(/^\//, '')),
    };
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
