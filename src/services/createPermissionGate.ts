import type { PermissionResponse } from 'expo';

import type { PermissionGate } from './types';

type PermissionCall = () => Promise<Pick<PermissionResponse, 'status'>>;

/** Adapts an Expo module's pair of permission functions. */
export function createPermissionGate(get: PermissionCall, request: PermissionCall): PermissionGate {
  return {
    getPermission: async () => (await get()).status,
    requestPermission: async () => (await request()).status,
  };
}
