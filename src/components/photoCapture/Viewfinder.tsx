import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { CameraHandle } from '../../services/camera/Camera';
import { useServices } from '../../state/AppStateContext';
import { useStoredPhotoUri } from '../../state/photos/useStoredPhotoUri';
import { AppText } from '../ui/AppText';
import { NoticeBanner } from '../ui/NoticeBanner';
import { FaceOvalOverlay } from './FaceOvalOverlay';
import { PhotoFrame } from './PhotoFrame';
import { ShutterButton } from './ShutterButton';

export interface ViewfinderProps {
  /** Receives the temporary file and owns it from then on: pass `submitPhoto`. */
  onCapture: (photoUri: string) => void;
  /** A stored photo that is drawn faintly over the live image, to line the face up with. */
  guidePhotoId?: string | null;
  hint?: string;
  onStartError: () => void;
}

export function Viewfinder({
  onCapture,
  guidePhotoId = null,
  hint = 'Fill the oval and look straight at the camera.',
  onStartError,
}: ViewfinderProps) {
  const { camera, photoStore } = useServices();
  const guideUri = useStoredPhotoUri(guidePhotoId);
  const cameraRef = useRef<CameraHandle>(null);
  const isCapturingRef = useRef(false);
  const [isCameraReady, setIsCameraReady] = useState(false);

  const capture = useMutation({
    async mutationFn(cameraHandle: CameraHandle) {
      const photoUri = await cameraHandle.capturePhoto();
      const isMounted = cameraRef.current !== null;
      if (isMounted) onCapture(photoUri);
      else await photoStore.deleteTemporaryPhoto(photoUri);
    },
    onSettled: () => void (isCapturingRef.current = false),
  });

  function capturePhoto() {
    if (isCapturingRef.current || !cameraRef.current) return;
    isCapturingRef.current = true;
    capture.mutate(cameraRef.current);
  }

  return (
    <>
      {capture.isError && (
        <NoticeBanner tone="danger" message="The camera couldn’t take the photo. Try again." />
      )}
      <PhotoFrame accessible role="img" accessibilityLabel="Front camera, with an oval guide">
        <camera.Preview
          ref={cameraRef}
          onReady={() => setIsCameraReady(true)}
          onError={onStartError}
        />
        {guideUri && <Image testID="guide-photo" source={{ uri: guideUri }} style={styles.guide} />}
        <FaceOvalOverlay />
      </PhotoFrame>
      <AppText color="secondaryText" align="center">
        {hint}
      </AppText>
      <ShutterButton isBusy={capture.isPending} disabled={!isCameraReady} onPress={capturePhoto} />
    </>
  );
}

const styles = StyleSheet.create({
  guide: { position: 'absolute', width: '100%', height: '100%', opacity: 0.3 },
});
