import type { PhotoRefusal } from '../../schemas/skin';
import { ApiRequestError } from '../../services/api/ApiRequestError';
import { NoFaceError } from '../../state/photos/NoFaceError';
import { describeError } from '../describeError';
import type { IconName } from '../ui/IconGlyph';

export interface PhotoErrorDescription {
  icon: IconName;
  title: string;
  message: string;
  /** A screen that the user has to pass before a new photo can succeed. */
  prerequisite?: { label: string; route: '/sign-in' | '/paywall' };
}

const NO_FACE: PhotoErrorDescription = {
  icon: 'scan-outline',
  title: 'No face found',
  message: 'Hold the phone at eye level and fill the oval with your face.',
};

const REFUSALS: Partial<Record<string, PhotoErrorDescription>> = {
  photo_too_dark: {
    icon: 'moon-outline',
    title: 'The photo is too dark',
    message: 'Dim light makes skin look darker than it is. Face a window in daylight.',
  },
  photo_clipped: {
    icon: 'sunny-outline',
    title: 'The photo is too bright',
    message: 'Glare hides your skin’s colour. Step out of direct sun, into open shade.',
  },
  photo_tinted: {
    icon: 'color-filter-outline',
    title: 'The light is too coloured',
    message: 'Lamps and screens tint your skin. Turn them off and use daylight.',
  },
  photo_greyscale: {
    icon: 'contrast-outline',
    title: 'The photo has no colour',
    message: 'Sunpace reads your skin’s colour. Turn off any filter and use daylight.',
  },
  photo_blurred: {
    icon: 'aperture-outline',
    title: 'The photo is blurred',
    message: 'Wipe the lens, come close enough to fill the oval and hold still.',
  },
  multiple_faces: {
    icon: 'people-outline',
    title: 'More than one face',
    message: 'Make sure that yours is the only face in the picture.',
  },
  eyes_not_visible: {
    icon: 'eye-outline',
    title: 'Your eyes aren’t visible',
    message: 'The whites of your eyes show Sunpace the light. Take off glasses and look ahead.',
  },
} satisfies Record<PhotoRefusal, PhotoErrorDescription>;

const DESCRIPTIONS_BY_STATUS: Partial<Record<number, PhotoErrorDescription>> = {
  401: {
    icon: 'key-outline',
    title: 'Your sign-in has expired',
    message: 'Sign in again, then take a new photo.',
    prerequisite: { label: 'Sign in', route: '/sign-in' },
  },
  402: {
    icon: 'lock-closed-outline',
    title: 'Your subscription has ended',
    message: 'Photo analysis needs an active subscription.',
    prerequisite: { label: 'See subscriptions', route: '/paywall' },
  },
  422: NO_FACE,
};

const CONNECTION_ERRORS = {
  offline: {
    icon: 'cloud-offline-outline',
    title: 'You’re offline',
    message: 'Photo analysis needs connection. Go online and take a new photo.',
  },
  timeout: {
    icon: 'time-outline',
    title: 'That took too long',
    message: 'Photo analysis needs connection. Find a better signal and take a new photo.',
  },
} as const;

/** What went wrong with a photo, and what the user can do about it. */
export function describePhotoError(error: unknown): PhotoErrorDescription {
  if (error instanceof NoFaceError) return NO_FACE;
  const unknownError: PhotoErrorDescription = {
    icon: 'alert-circle-outline',
    title: 'The photo wasn’t analysed',
    message: describeError(error),
  };
  if (!(error instanceof ApiRequestError)) return unknownError;
  if (error.kind !== 'response') return CONNECTION_ERRORS[error.kind];
  return REFUSALS[error.code ?? ''] ?? DESCRIPTIONS_BY_STATUS[error.status ?? 0] ?? unknownError;
}
