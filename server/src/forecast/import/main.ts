import { connectDatabase, migrateDatabase } from '../../database/connectDatabase';
import type { ProgressListener } from '../store/writeRun';
import { describeError } from './describeError';
import { formatRunTime } from './gfsLayout';
import { importRun } from './importRun';
import { parseImportArguments } from './parseImportArguments';
import { createDirectorySource } from './sources/directorySource';
import { createHttpSource } from './sources/httpSource';

const PROGRESS_LINES_PER_PHASE = 10;

const printProgress: ProgressListener = (phase, doneCount, totalCount) => {
  const lineInterval = Math.ceil(totalCount / PROGRESS_LINES_PER_PHASE);
  if (doneCount % lineInterval === 0 || doneCount === totalCount) {
    console.log(`${phase}: ${doneCount}/${totalCount}`);
  }
};

async function runImportCommand(): Promise<void> {
  const { sourceLocation, ...options } = parseImportArguments(process.argv.slice(2));
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error("DATABASE_URL is not set; set it to the API's PostgreSQL URL");
  const source = /^https?:\/\//i.test(sourceLocation)
    ? createHttpSource(sourceLocation, { nowMs: Date.now() })
    : createDirectorySource(sourceLocation);

  const database = connectDatabase(databaseUrl);
  try {
    await migrateDatabase(database).catch((cause: unknown) => {
      throw new Error(`the database of DATABASE_URL is not usable: ${describeError(cause)}`);
    });
    const run = await importRun(database, source, { ...options, onProgress: printProgress });
    const runName = formatRunTime(run.runTimeMs);
    console.log(
      run.isImported
        ? `Imported run ${runName} (resolution: ${run.resolution}, steps: ${run.stepHours.length}).`
        : `Nothing to import: run ${runName} or a newer one is already stored.`,
    );
  } finally {
    await database.$client.end();
  }
}

runImportCommand().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
