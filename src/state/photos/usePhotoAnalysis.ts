import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';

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

  // A ref, because React can skip the render of a state that a quick failure replaces.
  const temporaryUriRef = useRef<string | null>(null);

  const deleteTemporaryPhoto = useCallback(() => {
    const uri = temporaryUriRef.current;
    temporaryUriRef.current = null;
    if (uri !== null) photoStore.deleteTemporaryPhoto(uri).catch(ignoreError);
  }, [photoStore]);
  useEffect(() => deleteTemporaryPhoto, [deleteTemporaryPhoto]);

  const analysis = useMutation({
    async mutationFn(photo: TemporaryPhoto) {
      if (!(await faceDetector.containsFace(photo.uri))) throw new NoFaceError();
      return analyzePhoto(photo);
    },
  });

  function submitPhoto(uri: string) {
    deleteTemporaryPhoto();
    temporaryUriRef.current = uri;
    const photo = { id: createId(), uri };
    setState({ status: 'analyzing', photo });
    // Callbacks passed to `mutate` do not run after `reset`, so a discarded photo reports nothing.
    analysis.mutate(photo, {
      onSuccess: (result) => setState({ status: 'analyzed', photo, result }),
      onError(error) {
        deleteTemporaryPhoto();
        setState({ status: 'failed', error });
      },
    });
  }

  function discardPhoto() {
    analysis.reset();
    deleteTemporaryPhoto();
    setState({ status: 'idle' });
  }

  return { state, submitPhoto, discardPhoto };
}
