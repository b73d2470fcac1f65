import pRetry, { AbortError } from 'p-retry';

import { HOUR_MS } from '../../../../../src/engine/time';
import { describeError } from '../describeError';
import { CYCLE_HOURS, getStepPath, listPublishedStepHours, type RunId } from '../gfsLayout';
import { findByteRanges } from './indexFile';
import type { RunSource } from './RunSource';

export interface HttpSourceOptions {
  nowMs: number;
  /** Before the first retry; it doubles with each further one. */
  retryDelayMs?: number;
}

const RETRY_COUNT = 4;
const REQUEST_TIMEOUT_MS = 60_000;
const CONCURRENT_PROBE_COUNT = 8;
/** HTTP has no directory listing, so these are probed. */
const PROBED_CYCLE_COUNT = 12;
const PROBED_RESOLUTIONS = ['0p25', '0p50', '1p00'];
/** Object stores answer 403 for a missing key unless they allow listing. */
const ABSENT_STATUS_CODES = [403, 404];

function isTransient(statusCode: number): boolean {
  return statusCode >= 500 || statusCode === 408 || statusCode === 429;
}

export function createHttpSource(baseUrl: string, options: HttpSourceOptions): RunSource {
  const { nowMs, retryDelayMs = 1000 } = options;
  const toUrl = (filePath: string) => `${baseUrl.replace(/\/+$/, '')}/${filePath}`;

  /** Resolves to null if the file is absent. */
  function download(filePath: string, method: 'GET' | 'HEAD', range?: string) {
    const sendRequest = async () => {
      const response = await fetch(toUrl(filePath), {
        method,
        headers: range ? { range } : {},
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (response.status === (range ? 206 : 200)) return Buffer.from(await response.arrayBuffer());
      await response.body?.cancel();
      if (ABSENT_STATUS_CODES.includes(response.status)) return null;
      const message = `HTTP ${response.status}${range ? ` instead of 206 for ${range}` : ''}`;
      throw isTransient(response.status) ? new Error(message) : new AbortError(message);
    };
    return pRetry(sendRequest, { retries: RETRY_COUNT, minTimeout: retryDelayMs });
  }

  async function downloadRequired(filePath: string, range?: string): Promise<Buffer> {
    const body = await download(filePath, 'GET', range);
    if (!body) throw new Error(`the server does not have ${filePath}`);
    return body;
  }

  /** NOAA writes a step's `.idx` file after its data. */
  async function hasStep(run: RunId, stepHour: number): Promise<boolean> {
    const indexPath = `${getStepPath(run, stepHour)}.idx`;
    try {
      return (await download(indexPath, 'HEAD')) !== null;
    } catch (cause) {
      throw new Error(`${toUrl(indexPath)}: ${describeError(cause)}`, { cause });
    }
  }

  return {
    async listRunTimes() {
      const cycleMs = CYCLE_HOURS * HOUR_MS;
      const newestCycle = Math.floor(nowMs / cycleMs);
      return Array.from({ length: PROBED_CYCLE_COUNT }, (_, age) => (newestCycle - age) * cycleMs);
    },
    listResolutions: async () => PROBED_RESOLUTIONS,
    async listStepHours(run) {
      const pendingHours = [...listPublishedStepHours(run.resolution)];
      const stepHours: number[] = [];
      while (pendingHours.length > 0) {
        const batch = pendingHours.splice(0, CONCURRENT_PROBE_COUNT);
        const results = await Promise.all(batch.map((stepHour) => hasStep(run, stepHour)));
        stepHours.push(...batch.filter((_, index) => results[index]));
      }
      return stepHours;
    },
    hasStep,
    async readMessages(filePath, fields) {
      const indexText = (await downloadRequired(`${filePath}.idx`)).toString();
      const ranges = findByteRanges(indexText, fields);
      return Promise.all(ranges.map((range) => downloadRequired(filePath, range)));
    },
    describeFile: toUrl,
  };
}
