import { View } from 'react-native';

import { IconGlyph, type IconName } from './IconGlyph';
import { type Tone, TONE_COLORS } from './tones';
import { useThemeTokens } from './useThemeTokens';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon in a tinted circle. */
export function IconTile({ name, tone = 'accent', size = 40 }: IconTileProps) {
  const { colors } = useThemeTokens();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[background],
      }}
    >
      <IconGlyph name={name} size={size / 2} color={foreground} />
    </View>
  );
}
