import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { Image, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '../../constants/metrics';
import { SWEEP_GRADIENT } from '../../constants/photoColors';
import { AppText } from '../ui/AppText';
import { FlexColumn } from '../ui/Flex';
import { useIsMotionReduced } from '../ui/reducedMotion';
import { FaceOvalOverlay } from './FaceOvalOverlay';
import { PhotoFrame } from './PhotoFrame';

const SWEEP_DURATION_MS = 1400;
const BAND_HEIGHT = 96;

interface AnalysisSweepProps {
  photoUri: string;
  title?: string;
}

/** The photo under a moving band of light, as the content of a `ScreenFrame`. */
export function AnalysisSweep({ photoUri, title = 'Reading your skin' }: AnalysisSweepProps) {
  const isMotionReduced = useIsMotionReduced();
  return (
    <>
      <PhotoFrame accessible role="progressbar" accessibilityLabel="Analysing your photo">
        <Image source={{ uri: photoUri }} style={styles.photo} />
        {!isMotionReduced && <SweepBand />}
        <FaceOvalOverlay />
      </PhotoFrame>
      <FlexColumn gap="tiny" justify="center" aria-live="polite" style={styles.caption}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="secondaryText" align="center">
          The server analyses your photo, then discards it.
        </AppText>
      </FlexColumn>
    </>
  );
}

function SweepBand() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [progress]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${15 + progress.get() * 70}%` }],
  }));
  return (
    <Animated.View testID="sweep-band" style={[StyleSheet.absoluteFill, sweepStyle]}>
      <LinearGradient {...SWEEP_GRADIENT} style={styles.band} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%' },
  band: { height: BAND_HEIGHT, marginTop: -BAND_HEIGHT / 2 },
  // As tall as the hint and shutter that it replaces, so that the photo does not move.
  caption: { minHeight: 100 + SPACING.item },
});
