import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/ui/AppText';
import { IconGlyph } from '../components/ui/IconGlyph';
import { PressableSurface } from '../components/ui/PressableSurface';
import { useThemeTokens } from '../components/ui/useThemeTokens';
import { RADII, SPACING } from '../constants/metrics';
import { RunningSessionBar } from '../screens/session/RunningSessionBar';
import { FailedWriteBanner } from './FailedWriteBanner';

export const TABS = [
  { name: 'index', title: 'Today', icon: 'sunny' },
  { name: 'plan', title: 'Plan', icon: 'calendar' },
  { name: 'tracker', title: 'Tracker', icon: 'stats-chart' },
  { name: 'passport', title: 'Passport', icon: 'ribbon' },
  { name: 'settings', title: 'Settings', icon: 'settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useThemeTokens();
  const activeRoute = state.routes[state.index];

  function selectTab(name: string) {
    // A second press on the active tab scrolls it to the top.
    if (name === activeRoute?.name)
      navigation.emit({ type: 'tabPress', target: activeRoute.key, canPreventDefault: true });
    else navigation.navigate(name);
  }

  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: colors.sheet,
          borderColor: colors.border,
          paddingBottom: Math.max(insets.bottom - SPACING.small, SPACING.tiny),
        },
      ]}
    >
      <FailedWriteBanner />
      <RunningSessionBar />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, title, icon }) => {
          const isActive = name === activeRoute?.name;
          const color = isActive ? 'action' : 'secondaryText';
          return (
            <PressableSurface
              key={name}
              role="tab"
              aria-selected={isActive}
              accessibilityLabel={title}
              onPress={() => selectTab(name)}
              style={styles.tab}
            >
              <View style={[styles.pill, isActive && { backgroundColor: colors.accentSurface }]}>
                <IconGlyph name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
              </View>
              <AppText variant="label" color={color}>
                {title}
              </AppText>
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.tiny,
  },
  pill: {
    width: 54,
    height: 32,
    borderRadius: RADII.button - 2,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
