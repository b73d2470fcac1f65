import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { FlexRow } from '../../../components/ui/Flex';
import { IconGlyph, type IconName } from '../../../components/ui/IconGlyph';
import { PressableSurface } from '../../../components/ui/PressableSurface';
import { useThemeTokens } from '../../../components/ui/useThemeTokens';
import { RADII, SPACING } from '../../../constants/metrics';
import type { SessionView } from '../../../state/session/sessionSnapshot';
import { useSessionRunner } from '../../../state/session/useSessionRunner';

interface ControlButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isPrimary?: boolean;
  isWide?: boolean;
}

function ControlButton({ label, icon, onPress, isPrimary, isWide }: ControlButtonProps) {
  const { colors } = useThemeTokens();
  const color = isPrimary ? 'actionLabel' : 'text';
  return (
    <PressableSurface
      accessibilityLabel={label}
      onPress={onPress}
      style={[
        styles.control,
        { flex: isWide ? 1.6 : 1, backgroundColor: isPrimary ? colors.action : colors.inset },
      ]}
    >
      <IconGlyph name={icon} size={26} color={color} />
      <AppText variant="button" color={color} align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

/** `isSecondary` leaves the emphasis to a sunscreen prompt above the controls. */
export function SessionControls({
  view,
  isSecondary,
}: {
  view: SessionView;
  isSecondary: boolean;
}) {
  const { recordAction, resumeSession } = useSessionRunner();
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  if (view.stage === 'coolDown') {
    return (
      <ActionButton
        label="Finish"
        icon="checkmark"
        variant={isSecondary ? 'secondary' : 'primary'}
        onPress={() => recordAction('finish')}
      />
    );
  }

  const pauseSession = () => recordAction('pause');
  // Resuming applies the limit and skips to cool-down; a pause would still show sun time left.
  const endSwim = view.swimLimit === 'reached' ? resumeSession : pauseSession;
  const mainControls: Record<SessionView['mode'], ControlButtonProps> = {
    running: { label: 'Pause', icon: 'pause', onPress: pauseSession },
    paused: { label: 'Resume', icon: 'play', onPress: resumeSession },
    swimming: { label: 'Back in the shade', icon: 'umbrella', onPress: endSwim },
  };
  return (
    <FlexRow gap="small" align="stretch">
      {view.mode !== 'swimming' && (
        <ControlButton label="Swim" icon="water" onPress={() => recordAction('swim')} />
      )}
      <ControlButton {...mainControls[view.mode]} isWide isPrimary={!isSecondary} />
      <ControlButton label="Stop" icon="stop" onPress={() => setIsConfirmingStop(true)} />
      {isConfirmingStop && (
        <ConfirmSheet
          isDestructive
          title="Stop this session?"
          message="Your time so far is saved, and counts toward today’s limit."
          confirmLabel="Stop session"
          cancelLabel="Keep going"
          onConfirm={() => void recordAction('stop')}
          onDismiss={() => setIsConfirmingStop(false)}
        />
      )}
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.tiny,
    borderRadius: RADII.button + SPACING.tiny,
  },
});
