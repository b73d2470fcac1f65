import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { useIsMotionReduced } from '../../components/ui/reducedMotion';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { RADII, SPACING } from '../../constants/metrics';
import type { BadgeUnlock } from '../../schemas/badge';
import { BADGE_TEXTS } from './badgeText';
import { PressedStamp } from './PressedStamp';

interface UnlockDialogProps {
  unlocks: BadgeUnlock[];
  onOpenPassport: () => void;
  onDismiss: () => void;
}

/** A passport page on which the new stamps come down. */
export function UnlockDialog({ unlocks, onOpenPassport, onDismiss }: UnlockDialogProps) {
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const texts = unlocks.map(({ code }) => BADGE_TEXTS[code]);
  const onlyText = texts.length === 1 ? texts[0] : undefined;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useIsMotionReduced() ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <View
        style={[
          styles.scrim,
          {
            backgroundColor: colors.scrim,
            paddingTop: insets.top + SPACING.small,
            paddingBottom: insets.bottom + SPACING.small,
          },
        ]}
      >
        <View
          aria-modal
          onAccessibilityEscape={onDismiss}
          style={[styles.dialog, { backgroundColor: colors.card }]}
        >
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            <AppText variant="overline" color="secondaryText" align="center">
              Added to your passport
            </AppText>
            <FlexRow
              wrap
              justify="center"
              gap="small"
              style={[styles.page, { borderColor: colors.border }]}
            >
              {unlocks.map((unlock, index) => (
                <PressedStamp
                  key={unlock.id}
                  unlock={unlock}
                  index={index}
                  size={onlyText ? 180 : 104}
                />
              ))}
            </FlexRow>
            <FlexColumn gap="tiny">
              <AppText role="heading" variant="title" align="center">
                {onlyText?.name ?? `${texts.length} new stamps`}
              </AppText>
              <AppText color="secondaryText" align="center">
                {onlyText?.description ??
                  texts.map(({ name }) => name.replaceAll(' ', '\u00A0')).join(', ')}
              </AppText>
            </FlexColumn>
          </ScrollView>
          <FlexColumn gap="tiny" style={styles.actions}>
            <ActionButton label="See my passport" onPress={onOpenPassport} />
            <ActionButton variant="link" label="Close" onPress={onDismiss} />
          </FlexColumn>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.gutter },
  dialog: { flexShrink: 1, borderRadius: RADII.sheet, overflow: 'hidden' },
  content: { padding: SPACING.card, paddingTop: SPACING.section, gap: SPACING.medium },
  page: {
    paddingVertical: SPACING.gutter,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADII.card,
  },
  actions: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.item },
});
