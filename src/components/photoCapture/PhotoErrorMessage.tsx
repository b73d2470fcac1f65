import { useRouter } from 'expo-router';

import type { ActionButtonProps } from '../ui/ActionButton';
import { StateMessage } from '../ui/StateMessage';
import { describePhotoError } from './describePhotoError';

interface PhotoErrorMessageProps {
  /** The `error` of a failed `usePhotoAnalysis`. */
  error: unknown;
  onRetake: () => void;
  /** A way on without a photo. */
  fallbackAction?: ActionButtonProps;
}

export function PhotoErrorMessage({ error, onRetake, fallbackAction }: PhotoErrorMessageProps) {
  const router = useRouter();
  const { icon, title, message, prerequisite } = describePhotoError(error);

  function retakePhoto() {
    onRetake();
    if (prerequisite) router.push(prerequisite.route);
  }

  return (
    <StateMessage
      icon={icon}
      title={title}
      message={`${message} The photo wasn’t kept.`}
      action={{ label: prerequisite?.label ?? 'Retake', onPress: retakePhoto }}
      secondaryAction={fallbackAction}
    />
  );
}
