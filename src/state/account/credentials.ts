import { z } from 'zod';

import { userSchema, type User } from '../../schemas/auth';
import { parseJson } from '../../schemas/parseJson';
import type { Services } from '../../services/Services';
import { ignoreError } from '../createTaskQueue';
import { readStoredValue } from '../storage/readStoredValue';

export const USER_KEY = 'device/user';
const TOKEN_KEY = 'sunpace.token';

const storedTokenSchema = z.object({ userId: z.string(), token: z.string() });

export interface Credentials {
  user: User | null;
  /** Null with a `user` means that the token has expired. */
  token: string | null;
}

export function saveToken({ secureStorage }: Services, userId: string, token: string) {
  return secureStorage.setItem(TOKEN_KEY, JSON.stringify({ userId, token }));
}

/** Never rejects: a token that stays behind is either refused by the server or has no stored user. */
export function removeToken({ secureStorage }: Services): Promise<void> {
  return secureStorage.removeItem(TOKEN_KEY).catch(ignoreError);
}

/**
 * The Keychain outlives an uninstall and the app's storage does not, so a token counts only if it
 * belongs to the stored user. If the Keychain cannot be read, that user is asked to sign in again.
 */
export async function loadCredentials({ storage, secureStorage }: Services): Promise<Credentials> {
  const user = await readStoredValue(storage, USER_KEY, userSchema);
  if (!user) return { user, token: null };
  const text = await secureStorage.getItem(TOKEN_KEY).catch(ignoreError);
  const storedToken = parseJson(text, storedTokenSchema);
  return { user, token: storedToken?.userId === user.id ? storedToken.token : null };
}
