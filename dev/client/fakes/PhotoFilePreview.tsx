import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { CameraHandle, CameraPreviewProps } from '../../../src/services/camera/Camera';

interface PhotoFilePreviewProps extends CameraPreviewProps, CameraHandle {
  uri: string;
}

/** A camera preview that shows a still image. */
export function PhotoFilePreview({ ref, onReady, uri, capturePhoto }: PhotoFilePreviewProps) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);
  useImperativeHandle(ref, () => ({ capturePhoto }));

  return <Image testID="camera-preview" aria-hidden source={{ uri }} style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
});
