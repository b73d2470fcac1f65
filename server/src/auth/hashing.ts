import { createHash, createHmac } from 'node:crypto';

/** SHA-256 in hexadecimal, for random values that are too long to enumerate. */
export function hashRandomValue(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** HMAC-SHA-256 in hexadecimal, for values that could be enumerated: codes and addresses. */
export function hashWithSecret(secret: string, ...values: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(values)).digest('hex');
}
