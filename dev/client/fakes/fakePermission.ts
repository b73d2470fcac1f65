import type { PermissionGate, PermissionStatus } from '../../../src/services/types';

export interface FakePermission extends PermissionGate {
  /** Changes the status, as the user does in the system settings. */
  setPermission: (status: PermissionStatus) => void;
  /** Sets what the user answers when asked. The default is "granted". */
  setPromptAnswer: (answer: 'granted' | 'denied') => void;
  getPromptCount: () => number;
}

export function createFakePermission(initialStatus: PermissionStatus = 'granted'): FakePermission {
  let status = initialStatus;
  let promptAnswer: PermissionStatus = 'granted';
  let promptCount = 0;
  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === 'undetermined') {
        promptCount++;
        status = promptAnswer;
      }
      return status;
    },
    setPermission: (newStatus) => void (status = newStatus),
    setPromptAnswer: (answer) => void (promptAnswer = answer),
    getPromptCount: () => promptCount,
  };
}
