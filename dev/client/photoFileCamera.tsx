import { Asset } from 'expo-asset';
import { useEffect } from 'react';

import type { Camera, CameraPreviewProps } from '../../src/services/camera/Camera';
import type { DevHost } from './DevHost';
import { useDevSettings } from './devSettings';
import { PhotoFilePreview } from './fakes/PhotoFilePreview';
import type { PhotoSource } from './launchOptions';

const fixtures = require.context('../../test/fixtures/photos', false, /\.jpg$/);

function getPhotoAsset(photo: PhotoSource): Asset {
  return typeof photo === 'string'
    ? Asset.fromModule(fixtures(`./${photo}.jpg`))
    : Asset.fromURI(photo.uri);
}

/** Returns the URI of a temporary copy of `photo`. */
export async function capturePhotoFile(host: DevHost, photo: PhotoSource): Promise<string> {
  const { localUri, uri } = await getPhotoAsset(photo).downloadAsync();
  return host.importPhoto(localUri ?? uri);
}

function FailingPreview({ onError }: CameraPreviewProps) {
  useEffect(() => onError(), [onError]);
  return null;
}

/** The host's camera, or the photo file that the dev settings name. */
export function createPhotoFileCamera(host: DevHost): Camera {
  const { camera } = host.services;

  function Preview(props: CameraPreviewProps) {
    const photo = useDevSettings((settings) => settings.photo);
    const fault = useDevSettings((settings) => settings.cameraFault);
    if (fault === 'start') return <FailingPreview {...props} />;
    if (!photo) return <camera.Preview {...props} />;
    return (
      <PhotoFilePreview
        {...props}
        uri={getPhotoAsset(photo).uri}
        capturePhoto={async () => {
          if (fault === 'capture') throw new Error('cameraFault is "capture"');
          return capturePhotoFile(host, photo);
        }}
      />
    );
  }
  return { ...camera, Preview };
}
