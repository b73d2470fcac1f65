export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionGate {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

export type Unsubscribe = () => void;
