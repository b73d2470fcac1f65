import type { GfsField } from '../gfsFields';

const INDEX_LINE_PATTERN = /^[\d.]+:(\d+):d=\d+:(.*)$/;

/**
 * The HTTP `Range` values of the messages that hold `fields`. A line of an `.idx` file reads
 * `7:301184:d=2022110700:DSWRF:surface:18-24 hour ave fcst:`, and a message ends where the next begins.
 */
export function findByteRanges(indexText: string, fields: GfsField[]): string[] {
  const entries = indexText
    .trim()
    .split(/\r?\n/)
    .map((line, lineIndex) => {
      const [, offset, description] = INDEX_LINE_PATTERN.exec(line) ?? [];
      if (!description) throw new Error(`line ${lineIndex + 1} of its .idx file is malformed`);
      return { offset: Number(offset), description };
    });
  return fields.flatMap(({ indexName, statistic }) => {
    const entry = entries.find(
      ({ description }) =>
        description.startsWith(indexName) &&
        (statistic === 'mean' ? / ave fcst:/ : /:(anl|\d+ \w+ fcst):/).test(description),
    );
    if (!entry) return [];
    const nextEntry = entries.find(({ offset }) => offset > entry.offset);
    return `bytes=${entry.offset}-${nextEntry ? nextEntry.offset - 1 : ''}`;
  });
}
