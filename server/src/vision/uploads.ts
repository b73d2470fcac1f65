import type { FastifyError, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../http/ApiError';

export const UPLOAD_LIMITS = { fileSize: 10 * 1024 * 1024, fieldSize: 100_000, files: 3, parts: 6 };

export const photoSchema = z
  .instanceof(Buffer, { error: 'expected a file' })
  .meta({ type: 'string', format: 'binary' });

/** Sets `request.body` to the parts by name. Files are buffered in memory and never written. */
export async function readMultipartBody(request: FastifyRequest): Promise<void> {
  if (!request.isMultipart()) return;
  const valuesByName = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      valuesByName.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (error) {
    const { statusCode, message } = error as FastifyError;
    if (statusCode === 413) throw error;
    throw new ApiError(400, 'invalid_input', `The multipart body is malformed: ${message}`);
  }
  request.body = Object.fromEntries(valuesByName);
}

/** A part sent as application/json arrives parsed; any other text field or a file does not. */
export function parseJsonPart(value: unknown, context: z.RefinementCtx): unknown {
  if (typeof value !== 'string' && !Buffer.isBuffer(value)) return value;
  try {
    return JSON.parse(value.toString());
  } catch {
    context.addIssue('expected JSON');
    return z.NEVER;
  }
}
