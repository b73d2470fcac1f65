import { useState } from 'react';
import { type AccessibilityActionEvent, Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { AppText } from '../../components/ui/AppText';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { CHIP_STYLE } from '../../components/ui/StatusChip';
import { useLayoutWidth } from '../../components/ui/useLayoutWidth';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { ARTWORK_COLORS } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/metrics';

const ACCESSIBILITY_STEP = 0.25;

interface PhotoComparisonProps {
  beforeUri: string;
  beforeLabel: string;
  afterUri: string;
}

/** Two photos with a divider that a finger drags, on the UI thread. */
export function PhotoComparison({ beforeUri, beforeLabel, afterUri }: PhotoComparisonProps) {
  const { colors } = useThemeTokens();
  const { width, measureWidth } = useLayoutWidth();
  const dividerFraction = useSharedValue(0.5);
  const [announcedFraction, setAnnouncedFraction] = useState(0.5);

  const dragGesture = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => dividerFraction.set(clamp(x / width, 0, 1)));

  function stepDivider({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const fraction = clamp(dividerFraction.get() + direction * ACCESSIBILITY_STEP, 0, 1);
    dividerFraction.set(fraction);
    setAnnouncedFraction(fraction);
  }

  const clipStyle = useAnimatedStyle(() => ({ width: dividerFraction.get() * width }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: dividerFraction.get() * width }],
  }));

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        accessibilityLabel={`Compare today’s photo with ${beforeLabel}`}
        aria-valuetext={`${Math.round(announcedFraction * 100)}% of the earlier photo`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={stepDivider}
        onLayout={measureWidth}
        style={styles.frame}
      >
        <Image source={{ uri: afterUri }} style={[styles.photo, { width }]} />
        <Animated.View style={[styles.clip, clipStyle]}>
          <Image source={{ uri: beforeUri }} style={[styles.photo, { width }]} />
        </Animated.View>
        <Animated.View style={[styles.divider, dividerStyle]}>
          <View style={[styles.handle, { backgroundColor: colors.action }]}>
            <IconGlyph name="code" color="actionLabel" />
          </View>
        </Animated.View>
        <View style={styles.labels}>
          {[beforeLabel, 'Today'].map((label, index) => (
            <View key={index} style={[CHIP_STYLE, styles.label]}>
              <AppText variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.labelText}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    borderRadius: RADII.hero,
    overflow: 'hidden',
    backgroundColor: ARTWORK_COLORS.ink,
  },
  photo: { position: 'absolute', height: '100%', pointerEvents: 'none' },
  clip: { position: 'absolute', height: '100%', overflow: 'hidden' },
  divider: {
    position: 'absolute',
    left: -1,
    width: 2,
    height: '100%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACING.section,
    backgroundColor: ARTWORK_COLORS.onPhoto,
  },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: ARTWORK_COLORS.onPhoto,
    alignItems: 'center',
    justifyContent: 'center',
  },
  labels: { flexDirection: 'row', justifyContent: 'space-between', padding: SPACING.medium },
  label: { backgroundColor: ARTWORK_COLORS.photoScrim },
  labelText: { color: ARTWORK_COLORS.onPhoto },
});
