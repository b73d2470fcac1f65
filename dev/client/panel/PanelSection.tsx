import { createContext, use, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { PANEL_COLORS, panelStyles } from './panelStyles';

export interface PanelAction {
  label: string;
  isSelected?: boolean;
  run: () => Promise<unknown>;
}

/** The panel runs each action, to show its progress and its error. */
export const RunActionContext = createContext<(run: PanelAction['run']) => void>(() => {});

interface PanelSectionProps {
  title: string;
  actions?: PanelAction[];
  children?: ReactNode;
}

export function PanelSection({ title, actions = [], children }: PanelSectionProps) {
  const runAction = use(RunActionContext);
  return (
    <View style={{ gap: 8 }}>
      <Text role="heading" style={panelStyles.secondaryText}>
        {title}
      </Text>
      {children}
      <View style={panelStyles.row}>
        {actions.map(({ label, isSelected, run }, index) => (
          <Pressable
            key={index}
            role="button"
            aria-selected={isSelected}
            style={({ pressed }) => [
              panelStyles.chip,
              (isSelected || pressed) && { backgroundColor: PANEL_COLORS.selectedChip },
            ]}
            onPress={() => runAction(run)}
          >
            <Text style={panelStyles.text}>{label}</Text>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
