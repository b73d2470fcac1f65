import type { ComponentType, Ref } from 'react';

import type { PermissionGate } from '../types';

export interface CameraHandle {
  /** Takes a photo, resizes it for upload and returns the URI of a temporary JPEG file. */
  capturePhoto: () => Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  onReady: () => void;
  /** The camera could not start, for example because another app is using it. */
  onError: () => void;
}

export interface Camera extends PermissionGate {
  /** The front camera's live image. It fills its parent. */
  Preview: ComponentType<CameraPreviewProps>;
}
