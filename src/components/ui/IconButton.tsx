import type { ThemeColors } from '../../constants/colors';
import { MIN_TOUCH_SIZE } from '../../constants/metrics';
import { IconGlyph, type IconName } from './IconGlyph';
import { PressableSurface } from './PressableSurface';
import { useThemeTokens } from './useThemeTokens';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: keyof ThemeColors;
  background?: keyof ThemeColors | null;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  color = 'text',
  background = 'inset',
  size = MIN_TOUCH_SIZE,
  ...props
}: IconButtonProps) {
  const { colors } = useThemeTokens();
  return (
    <PressableSurface
      {...props}
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: background ? colors[background] : undefined,
      }}
    >
      <IconGlyph name={icon} color={color} size={size * 0.48} />
    </PressableSurface>
  );
}
