import type { ComponentType } from 'react';

import type { AppleCredential } from '../../schemas/auth';

export interface AppleButtonProps {
  colorScheme: 'light' | 'dark';
  cornerRadius: number;
  height: number;
  onPress: () => void;
}

export interface AppleSignIn {
  isAvailable: () => Promise<boolean>;
  /** Resolves to null when the user cancels. */
  requestCredential: () => Promise<AppleCredential | null>;
  SignInButton: ComponentType<AppleButtonProps>;
}
