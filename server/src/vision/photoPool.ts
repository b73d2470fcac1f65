import { availableParallelism } from 'node:os';
import path from 'node:path';

import { Piscina } from 'piscina';

import { ApiError } from '../http/ApiError';
import { RateLimitError } from '../http/RateLimitError';
import type { PhotoResult } from './measurePhoto';
import { clampValue } from './statistics';

export interface PhotoPoolOptions {
  /** Receives the error of a thread that fails between tasks or while starting. */
  onThreadError: (error: unknown) => void;
  threadCount?: number;
  /** Photos being measured or waiting. More are refused. */
  maxPendingCount?: number;
  timeoutMs?: number;
}

const MAX_THREAD_COUNT = 4;
const PENDING_COUNT_PER_THREAD = 16;
const RETRY_AFTER_SECONDS = 2;
const DEFAULT_TIMEOUT_MS = 20_000;

// The worker lies beside this module both as TypeScript source and in the built bundle.
const extension = path.extname(import.meta.url);
const workerOptions = {
  filename: new URL(`./photoWorker${extension}`, import.meta.url).href,
  execArgv: extension === '.ts' ? ['--import', 'tsx'] : [],
};

/** Measures photos off the event loop. The threads start with the first photo. */
export function createPhotoPool({
  onThreadError,
  threadCount = clampValue(availableParallelism() - 1, 1, MAX_THREAD_COUNT),
  maxPendingCount = threadCount * PENDING_COUNT_PER_THREAD,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: PhotoPoolOptions) {
  let threads: Piscina<Uint8Array, PhotoResult> | undefined;
  let pendingCount = 0;

  function assertCapacity(): void {
    if (pendingCount >= maxPendingCount) throw new RateLimitError(RETRY_AFTER_SECONDS);
  }

  function startThreads(): Piscina<Uint8Array, PhotoResult> {
    const options = { ...workerOptions, minThreads: threadCount, maxThreads: threadCount };
    return new Piscina(options).on('error', onThreadError);
  }

  async function measurePhoto(file: Uint8Array): Promise<PhotoResult> {
    assertCapacity();
    threads ??= startThreads();
    const signal = AbortSignal.timeout(timeoutMs);
    pendingCount++;
    try {
      return await threads.run(file, { signal });
    } catch (error) {
      if (!signal.aborted) throw error;
      throw new ApiError(503, 'analysis_timeout', `Analysis took more than ${timeoutMs} ms`);
    } finally {
      pendingCount--;
    }
  }

  async function closePool(): Promise<void> {
    await threads?.destroy();
  }

  return { assertCapacity, measurePhoto, closePool };
}
