import { Switch, View } from 'react-native';

import type { IconName } from '../../components/ui/IconGlyph';
import { ListRow } from '../../components/ui/ListRow';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { THEME_COLORS } from '../../constants/colors';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control; the platform's switch shows its state. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useThemeTokens();
  return (
    <PressableSurface
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              value={isOn}
              trackColor={{ false: colors.controlBorder, true: colors.accent }}
              thumbColor={THEME_COLORS.light.card}
            />
          </View>
        }
      />
    </PressableSurface>
  );
}
