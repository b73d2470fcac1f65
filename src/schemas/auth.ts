import { z } from 'zod';

import { idSchema, instantSchema } from './common';

/** Soft hyphens, zero-width characters and direction marks, which come with text that is copied. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

/** Full-width characters, as East Asian keyboards type them, become ASCII. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '');
}

export const emailSchema = z
  .string()
  .overwrite(normalizeText)
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

/** Accepts a code as it is pasted, such as `123 456` or `123-456`. */
export const signInCodeSchema = z
  .string()
  .max(40)
  .overwrite((code) => normalizeText(code).replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'expected 6 digits');

export const codeRequestSchema = z.object({ email: emailSchema });
export const codeVerificationSchema = z.object({ email: emailSchema, code: signInCodeSchema });

export const appleCredentialSchema = z.object({
  identityToken: z.string().min(1).max(4096),
  authorizationCode: z.string().min(1).max(1024),
  /** The raw nonce. The identity token holds its SHA-256 digest in hexadecimal. */
  nonce: z.string().min(16).max(200),
});

export const userSchema = z.object({
  id: idSchema,
  /** Null when Apple did not share an address. */
  email: z.string().nullable(),
  createdAt: instantSchema,
});

export const signInResponseSchema = z.object({ token: z.string(), user: userSchema });

export type AppleCredential = z.infer<typeof appleCredentialSchema>;
export type User = z.infer<typeof userSchema>;
export type SignInResponse = z.infer<typeof signInResponseSchema>;
