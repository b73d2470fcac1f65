import type { ComponentType } from 'react';

import {
  type ArtworkProps,
  LocationArtwork,
  PortraitArtwork,
  TimerArtwork,
  UvGaugeArtwork,
} from './IntroArtwork';

export interface OnboardingPageContent {
  Artwork: ComponentType<ArtworkProps>;
  overline: string;
  headline: string;
  body: string;
}

/** Three introductions, then the reason for the location request. */
export const ONBOARDING_PAGES: readonly OnboardingPageContent[] = [
  {
    Artwork: UvGaugeArtwork,
    overline: 'Welcome to Sunpace',
    headline: 'Know the sun before you step\u00A0out.',
    body: 'Live UV, the day’s peak and a plain answer on whether to tan right now. Always free.',
  },
  {
    Artwork: PortraitArtwork,
    overline: 'Made for your skin',
    headline: 'One selfie.\nA plan for your\u00A0trip.',
    body: 'Three, five or seven days that follow the forecast, with minutes and SPF for your skin type.',
  },
  {
    Artwork: TimerArtwork,
    overline: 'At your own pace',
    headline: 'Flip on time.\nStop in time.',
    body: 'A timer guides each session, and the plan backs off as soon as your skin reddens.',
  },
  {
    Artwork: LocationArtwork,
    overline: 'One last thing',
    headline: 'Where is your sun?',
    body: 'UV depends on where you are. Your location is rounded to about a kilometre and used only to fetch UV and weather.',
  },
];
