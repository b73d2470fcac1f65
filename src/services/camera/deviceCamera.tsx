import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { createPermissionGate } from '../createPermissionGate';
import type { Camera, CameraPreviewProps } from './Camera';
import { resizePhoto } from './resizePhoto';

function Preview({ ref, onReady, onError }: CameraPreviewProps) {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await cameraViewRef.current?.takePictureAsync({ exif: false });
      if (!picture) throw new Error('the camera returned no picture');
      try {
        return await resizePhoto(picture.uri);
      } finally {
        new File(picture.uri).delete();
      }
    },
  }));

  // Mirrored like the live image, so that an earlier photo lines up with it as a guide.
  return (
    <CameraView
      ref={cameraViewRef}
      facing="front"
      mirror
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const deviceCamera: Camera = {
  ...createPermissionGate(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  Preview,
};
