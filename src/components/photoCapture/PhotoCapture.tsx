import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../state/AppStateContext';
import { useCameraPermission } from '../../state/photos/useCameraPermission';
import type { ActionButtonProps } from '../ui/ActionButton';
import { StateMessage } from '../ui/StateMessage';
import { PhotoFrame } from './PhotoFrame';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

interface PhotoCaptureProps extends Omit<ViewfinderProps, 'onStartError'> {
  /** A way on without a photo, offered while the camera is denied or cannot start. */
  fallbackAction?: ActionButtonProps;
}

/** The camera with its shutter, as the content of a `ScreenFrame`. Pair it with `usePhotoAnalysis`. */
export function PhotoCapture({ fallbackAction, ...viewfinderProps }: PhotoCaptureProps) {
  const { system } = useServices();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const [hasStartFailed, setHasStartFailed] = useState(false);

  if (permission === 'denied') {
    return (
      <StateMessage
        icon="camera-outline"
        title="The camera is off"
        message="Sunpace needs the camera to read your skin from a selfie. Allow it in your phone’s settings, then come back."
        action={{ label: 'Open system settings', onPress: () => void system.openAppSettings() }}
        secondaryAction={fallbackAction}
      />
    );
  }
  if (hasStartFailed) {
    return (
      <StateMessage
        icon="camera-outline"
        title="The camera didn’t start"
        message="Close other apps that use it, then try again."
        action={{ label: 'Try again', onPress: () => setHasStartFailed(false) }}
        secondaryAction={fallbackAction}
      />
    );
  }
  // The camera is released while another screen covers this one.
  return permission === 'granted' && isFocused ? (
    <Viewfinder {...viewfinderProps} onStartError={() => setHasStartFailed(true)} />
  ) : (
    <PhotoFrame />
  );
}
