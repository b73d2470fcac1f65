import { usePathname, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { IconButton } from '../../components/ui/IconButton';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { RADII, SPACING } from '../../constants/metrics';
import { useSessionRunner, useSessionView } from '../../state/session/useSessionRunner';
import { CountdownDigits } from './CountdownDigits';
import { getPose, type Pose, PoseFigure } from './PoseFigure';
import { describeActivity, END_TITLES } from './sessionText';

const MAX_TEXT_SCALE = 1.3;

function BarText({ title, subtitle }: { title: string; subtitle: string }) {
  return (
    <FlexColumn fill gap="none">
      <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {title}
      </AppText>
      <AppText variant="caption" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {subtitle}
      </AppText>
    </FlexColumn>
  );
}

interface SessionLinkProps {
  pose: Pose;
  title: string;
  subtitle: string;
  children?: ReactNode;
}

function SessionLink({ pose, title, subtitle, children }: SessionLinkProps) {
  const router = useRouter();
  const { colors } = useThemeTokens();
  return (
    <PressableSurface
      accessibilityLabel={`${title}. ${subtitle}`}
      onPress={() => router.navigate('/session')}
      style={[styles.bar, { backgroundColor: colors.accentSurface }]}
    >
      <PoseFigure pose={pose} width={60} />
      <BarText title={title} subtitle={subtitle} />
      {children}
      <IconGlyph name="chevron-forward" size={18} />
    </PressableSurface>
  );
}

function ReapplyBar() {
  const { colors } = useThemeTokens();
  const { recordAction } = useSessionRunner();
  return (
    <FlexRow style={[styles.bar, { backgroundColor: colors.warningSurface }]}>
      <BarText title="Reapply sunscreen" subtitle="It’s been two hours" />
      <ActionButton isCompact label="Done" onPress={() => recordAction('reapply')} />
      <IconButton
        icon="notifications-off-outline"
        background={null}
        accessibilityLabel="No more reminders today"
        onPress={() => recordAction('dismissReapply')}
      />
    </FlexRow>
  );
}

/** Above the tabs: the running session, then its unseen summary and a due reapply reminder. */
export function RunningSessionBar() {
  const view = useSessionView();
  const isCovered = usePathname() === '/session';
  if (!view) return null;
  if (view.endReason === null) {
    return (
      <SessionLink
        pose={getPose(view)}
        title={describeActivity(view).title}
        subtitle={view.isReapplyDue ? 'Reapply sunscreen' : 'Open session'}
      >
        {!isCovered && <CountdownDigits fontSize={24} />}
      </SessionLink>
    );
  }
  return (
    <>
      {view.isReapplyDue && <ReapplyBar />}
      {!view.isSummarySeen && (
        <SessionLink pose="shade" title={END_TITLES[view.endReason]} subtitle="See your summary" />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    minHeight: 56,
    marginHorizontal: SPACING.small,
    marginTop: SPACING.small,
    paddingHorizontal: SPACING.item,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.card,
  },
});
