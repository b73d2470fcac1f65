import { type Href, usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '../components/toast/useToast';
import { useAppState } from '../state/AppStateContext';
import { useSessionRunner } from '../state/session/useSessionRunner';
import { getSettings } from '../state/settings/getSettings';
import { TABS } from './TabBar';

const TAB_ROUTES = TABS.map(({ name }) => (name === 'index' ? '/' : `/${name}`));

/** Runs the session behind every screen, shows its cues, and opens the screen of a tapped alert. */
export function SessionHost() {
  const { services, records } = useAppState();
  const runner = useSessionRunner();
  const router = useRouter();
  const pathname = usePathname();
  const showToast = useToast();

  const showCue = useEffectEvent((text: string) => {
    if (pathname !== '/session') showToast(text);
    else if (!getSettings(records).voiceOn) AccessibilityInfo.announceForAccessibility(text);
  });

  const openRoute = useEffectEvent((route: string) => {
    if (route === pathname) return;
    if (TAB_ROUTES.includes(route) && router.canDismiss()) router.dismissAll();
    router.navigate(route as Href);
  });

  useEffect(() => runner.cueStore.subscribe(({ text }) => text && showCue(text)), [runner]);
  useEffect(() => runner.start(), [runner]);
  useEffect(() => services.notifier.addTapListener((route) => openRoute(route)), [services]);
  return null;
}
