import { existsSync } from 'node:fs';
import { type FileHandle, open, readdir } from 'node:fs/promises';
import path from 'node:path';

import { type GfsField, isMessageOfField } from '../gfsFields';
import { getRunDirectory, getStepPath, parseRunTime } from '../gfsLayout';
import { HEADER_BYTE_COUNT, parseMessageHeader } from '../grib/messageHeader';
import type { RunSource } from './RunSource';

const CYCLES = ['00', '06', '12', '18'];
const STEP_FILE_PATTERN = /^gfs\.t\d\dz\.pgrb2\.(\d+p\d+)\.f(\d{3})$/;

async function readBytes(file: FileHandle, position: number, byteCount: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(byteCount), 0, byteCount, position);
  return buffer.subarray(0, bytesRead);
}

/** Walks the file from header to header: NOAA's files hold some 700 messages. */
export async function readFileMessages(filePath: string, fields: GfsField[]): Promise<Buffer[]> {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    const messages: Buffer[] = [];
    for (let position = 0; position < size;) {
      const header = parseMessageHeader(await readBytes(file, position, HEADER_BYTE_COUNT));
      if (header.byteCount === 0 || position + header.byteCount > size) {
        throw new Error(
          `the file is truncated or corrupt: the message at byte ${position} declares ${header.byteCount} bytes and the file has ${size}`,
        );
      }
      if (fields.some((field) => isMessageOfField(header, field))) {
        messages.push(await readBytes(file, position, header.byteCount));
      }
      position += header.byteCount;
    }
    return messages;
  } finally {
    await file.close();
  }
}

export function createDirectorySource(rootDirectory: string): RunSource {
  if (!existsSync(rootDirectory)) throw new Error(`the directory ${rootDirectory} does not exist`);
  const toFullPath = (filePath: string) => path.join(rootDirectory, filePath);

  async function listStepFiles(runTimeMs: number) {
    const runDirectory = toFullPath(getRunDirectory(runTimeMs));
    const fileNames = existsSync(runDirectory) ? await readdir(runDirectory) : [];
    return fileNames.sort().flatMap((fileName) => {
      const [, resolution, step] = STEP_FILE_PATTERN.exec(fileName) ?? [];
      return resolution ? { resolution, stepHour: Number(step) } : [];
    });
  }

  return {
    async listRunTimes() {
      const dates = (await readdir(rootDirectory)).map((name) => name.replace(/^gfs\./, ''));
      return dates
        .flatMap((date) => CYCLES.flatMap((cycle) => parseRunTime(`${date}${cycle}`) ?? []))
        .sort((left, right) => right - left);
    },
    async listResolutions(runTimeMs) {
      return [...new Set((await listStepFiles(runTimeMs)).map((file) => file.resolution))];
    },
    async listStepHours({ runTimeMs, resolution }) {
      const files = await listStepFiles(runTimeMs);
      return files.filter((file) => file.resolution === resolution).map((file) => file.stepHour);
    },
    hasStep: async (run, stepHour) => existsSync(toFullPath(getStepPath(run, stepHour))),
    readMessages: (filePath, fields) => readFileMessages(toFullPath(filePath), fields),
    describeFile: toFullPath,
  };
}
