import { useWindowDimensions } from 'react-native';

import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { FlexColumn } from '../../../components/ui/Flex';
import { NoticeBanner } from '../../../components/ui/NoticeBanner';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { SPACING } from '../../../constants/metrics';
import type { SessionStage } from '../../../engine/session/progress';
import { useAlertAccess } from '../../../state/alerts/useAlertAccess';
import type { SessionView } from '../../../state/session/sessionSnapshot';
import { useSessionRunner } from '../../../state/session/useSessionRunner';
import { useStorageProblem } from '../../../state/storage/useStorageProblem';
import { AlertAccessNotice } from '../AlertAccessNotice';
import { CountdownDigits } from '../CountdownDigits';
import { CutNotices } from '../CutNotices';
import { getPose, PoseFigure } from '../PoseFigure';
import { describeActivity, STAGE_NAMES } from '../sessionText';
import { StageStrip } from '../StageStrip';
import { SessionControls } from './SessionControls';
import { StageRing } from './StageRing';
import { getSunscreenPrompt } from './sunscreenPrompt';
import { VoiceToggle } from './VoiceToggle';

const MAX_RING_SIZE = 340;
const MIN_RING_SIZE = 192;
/** The header, the instruction and the controls, which stay on screen with the ring. */
const RESERVED_HEIGHT = 350;
const PROMPT_HEIGHT = 108;
const CUT_NOTICE_HEIGHT = 132;

const NEXT_STAGE_TEXTS: Record<SessionStage, string> = {
  spf: 'Next: sunscreen',
  front: 'Next: face up',
  back: 'Next: flip over',
  coolDown: 'Next: shade',
};

function describeCountdown({ swimLimit, mode, stage, nextStage }: SessionView): string {
  if (swimLimit) return 'To today’s limit';
  if (mode !== 'running') return `${STAGE_NAMES[stage]} time left`;
  return nextStage ? NEXT_STAGE_TEXTS[nextStage] : 'Last stage';
}

export function RunningSession({ view }: { view: SessionView }) {
  const { recordAction } = useSessionRunner();
  const { problem } = useAlertAccess();
  const { hasFailedWrite } = useStorageProblem();
  const { width, height } = useWindowDimensions();
  const { title, instruction } = describeActivity(view);
  const prompt = getSunscreenPrompt(view);
  // Until sunscreen is confirmed, the prompt already explains the shorter sides.
  const cuts = view.stage === 'spf' && prompt?.message ? [] : view.cuts;
  const reservedHeight =
    RESERVED_HEIGHT + (prompt ? PROMPT_HEIGHT : 0) + (cuts.length > 0 ? CUT_NOTICE_HEIGHT : 0);
  const ringSize = Math.min(
    MAX_RING_SIZE,
    width - 2 * SPACING.section,
    Math.max(MIN_RING_SIZE, height - reservedHeight),
  );

  return (
    <ScreenFrame
      header={<ScreenHeader title="Session" accessory={<VoiceToggle />} />}
      footer={
        <>
          {prompt?.message && (
            <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.4}>
              {prompt.message}
            </AppText>
          )}
          {prompt && (
            <ActionButton
              icon="shield-checkmark-outline"
              label={prompt.label}
              onPress={() => recordAction(prompt.action)}
            />
          )}
          <SessionControls view={view} isSecondary={prompt !== null} />
        </>
      }
    >
      <FlexColumn justify="space-evenly" gap="medium" style={{ flexGrow: 1 }}>
        <FlexColumn gap="none">
          <AppText
            role="heading"
            variant="display"
            align="center"
            color={view.swimLimit === 'reached' ? 'danger' : 'text'}
          >
            {title}
          </AppText>
          <AppText align="center" maxFontSizeMultiplier={1.5}>
            {instruction}
          </AppText>
        </FlexColumn>
        <StageRing stageDurations={view.stageDurations} size={ringSize}>
          <PoseFigure pose={getPose(view)} width={ringSize * 0.46} />
          <CountdownDigits fontSize={Math.round(ringSize * 0.21)} />
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.2}>
            {describeCountdown(view)}
          </AppText>
        </StageRing>
        <StageStrip stageDurations={view.stageDurations} currentStage={view.stage} />
      </FlexColumn>
      {hasFailedWrite && (
        <NoticeBanner
          tone="danger"
          message="This session isn’t saved on your phone yet. Free up some space and keep Sunpace open."
        />
      )}
      <CutNotices cuts={cuts} />
      <AlertAccessNotice problem={problem} />
    </ScreenFrame>
  );
}
