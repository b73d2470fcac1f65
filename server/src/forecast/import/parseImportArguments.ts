import { parseArgs } from 'node:util';

import { parseRunTime } from './gfsLayout';

const USAGE =
  'usage: npm run forecast:import -- <directory or base URL> [--run YYYYMMDDHH] [--resolution 0p50]';

export function parseImportArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { run: { type: 'string' }, resolution: { type: 'string' }, help: { type: 'boolean' } },
  });
  const [sourceLocation] = positionals;
  if (!sourceLocation || positionals.length > 1 || values.help) throw new Error(USAGE);
  const runTimeMs = values.run === undefined ? undefined : parseRunTime(values.run);
  if (runTimeMs === null) {
    throw new Error(
      `--run must be YYYYMMDDHH with an hour of 00, 06, 12 or 18; received ${values.run}`,
    );
  }
  const { resolution } = values;
  if (resolution !== undefined && !/^\d+p\d+$/.test(resolution)) {
    throw new Error(
      `--resolution must be written as in the file names, such as 0p25; received ${resolution}`,
    );
  }
  return { sourceLocation, runTimeMs, resolution };
}
