import { useEffect, useState } from 'react';

import type { PermissionStatus } from '../../services/types';
import { useServices } from '../AppStateContext';

/** Asks on mount, and reads the status again on return from the system settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera, appLifecycle } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    const handleError = () => setStatus('denied');
    camera.requestPermission().then(setStatus, handleError);
    return appLifecycle.addChangeListener((isForeground) => {
      if (isForeground) camera.getPermission().then(setStatus, handleError);
    });
  }, [camera, appLifecycle]);

  return status;
}
