import Slider from '@react-native-community/slider';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { ShadeSwatch } from '../../components/plan/ShadeSwatch';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { TAN_SHADE_COLORS } from '../../constants/colors';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/metrics';
import { MAX_TARGET_SHADE } from '../../engine/plan/planStart';

const TRACK_HEIGHT = 14;

interface TargetShadeCardProps {
  tanLevel: number;
  minTargetShade: number;
  targetShade: number;
  onChange: (targetShade: number) => void;
}

export function TargetShadeCard(props: TargetShadeCardProps) {
  const { tanLevel, minTargetShade, targetShade, onChange } = props;
  const { colors } = useThemeTokens();
  const [firstColor, secondColor, ...otherColors] = TAN_SHADE_COLORS.slice(minTargetShade);
  return (
    <SurfaceCard>
      <FlexRow wrap justify="space-between" gap="small">
        <ShadeSwatch label="Now" tanLevel={tanLevel} />
        <ShadeSwatch label="Target" tanLevel={targetShade} />
      </FlexRow>
      {firstColor && secondColor && (
        <View style={styles.control}>
          <LinearGradient
            colors={[firstColor, secondColor, ...otherColors]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.track}
          />
          <Slider
            tapToSeek
            accessibilityLabel="Target shade"
            accessibilityValue={{ text: `Shade ${targetShade}` }}
            minimumValue={minTargetShade}
            maximumValue={MAX_TARGET_SHADE}
            step={1}
            value={targetShade}
            onValueChange={onChange}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor={colors.text}
            thumbSize={28}
            style={styles.slider}
          />
        </View>
      )}
      <AppText variant="caption" color="secondaryText">
        A darker target never lengthens a session. Once you reach it, your sessions get shorter.
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: 'center' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: TRACK_HEIGHT,
    borderRadius: RADII.round,
  },
  slider: { height: MIN_TOUCH_SIZE },
});
