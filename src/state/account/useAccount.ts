import { useStore } from 'zustand';

import type { User } from '../../schemas/auth';
import { useAppState } from '../AppStateContext';

export interface AccountStatus {
  user: User | null;
  /** The user's records stay readable and editable, but requests need a new sign-in. */
  isTokenExpired: boolean;
}

export function useAccount(): AccountStatus {
  const { user, token } = useStore(useAppState().account.store);
  return { user, isTokenExpired: user !== null && token === null };
}
