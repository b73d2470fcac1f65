import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../AppStateContext';
import { ignoreError } from '../createTaskQueue';
import type { TemporaryPhoto } from './keepPhoto';
import { NoFaceError } from './NoFaceError';

export type PhotoAnalysisState<Result> =
  | { status: 'idle' }
  | { status: 'analyzing'; photo: TemporaryPhoto }
  | { status: 'analyzed'; photo: TemporaryPhoto; result: Result }
  | { status: 'failed'; error: unknown };

/**
 * Checks a captured photo for a face on the phone, and only then passes it to `analyzePhoto`.
 * The temporary file is deleted on failure, `discardPhoto` and unmount; `keepPhoto` stores it.
 */
export function usePhotoAnalysis<Result>(analyzePhoto: (photo: TemporaryPhoto) => Promise<Result>) {
  const { faceDetector, photoStore, createId } = useServices();
  const [state, setState] = useState<PhotoAnalysisState<Result>>({ status: 'idle' });

  const photoUri = 'photo' in state ? state.photo.uri : null;
  useEffect(() => {
    if (photoUri === null) return;
    return () => void photoStore.deleteTemporaryPhoto(photoUri).catch(ignoreError);
  }, [photoStore, photoUri]);

  const analysis = useMutation({
    async mutationFn(photo: TemporaryPhoto) {
      if (!(await faceDetector.containsFace(photo.uri))) throw new NoFaceError();
      return analyzePhoto(photo);
    },
  });

  function submitPhoto(uri: string) {
    const photo = { id: createId(), uri };
    setState({ status: 'analyzing', photo });
    // Callbacks passed to `mutate` do not run after `reset`, so a discarded photo reports nothing.
    analysis.mutate(photo, {
      onSuccess: (result) => setState({ status: 'analyzed', photo, result }),
      onError: (error) => setState({ status: 'failed', error }),
    });
  }

  function discardPhoto() {
    analysis.reset();
    setState({ status: 'idle' });
  }

  return { state, submitPhoto, discardPhoto };
}
