import { z } from 'zod';

import { storedRecordSchema } from './records';

export const MAX_PUSH_RECORD_COUNT = 100;

export const pushRequestSchema = z.object({
  records: z
    .array(z.unknown().describe('A stored record. Each is validated and rejected by itself.'))
    .max(MAX_PUSH_RECORD_COUNT),
});

/** Every record that `rejections` does not list is committed. */
export const pushResponseSchema = z.object({
  rejections: z.array(z.object({ index: z.int().min(0), code: z.string(), message: z.string() })),
});

export const pullQuerySchema = z.object({
  /** The `cursor` of the previous page. 0 starts from the beginning. */
  cursor: z.coerce.number().int().min(0).default(0),
});

export const pullResponseSchema = z.object({
  records: z.array(storedRecordSchema),
  cursor: z.int().min(0),
  hasMore: z.boolean(),
});

export type PushResponse = z.infer<typeof pushResponseSchema>;
export type PushRejection = PushResponse['rejections'][number];
export type PullResponse = z.infer<typeof pullResponseSchema>;
