import { formatSideMinutes } from '../../components/plan/planDayText';
import type {
  CutReason,
  SessionCut,
  SessionEndReason,
  SessionStage,
  SideMinutes,
} from '../../engine/session/progress';
import type { SessionView } from '../../state/session/sessionSnapshot';

export const STAGE_NAMES: Record<SessionStage, string> = {
  spf: 'SPF',
  front: 'Front',
  back: 'Back',
  coolDown: 'Cool-down',
};

export const END_TITLES: Record<SessionEndReason, string> = {
  finished: 'Session complete',
  stopped: 'Session stopped',
  blocked: 'Session ended early',
  expired: 'Session ended at sunset',
};

const CUT_CAUSES: Record<CutReason, string> = {
  higherUv: 'The sun is stronger than these minutes were set for',
  dailyLimit: 'The full time would pass today’s limit',
  burnRestDay: 'You reported a burn',
  clockChanged: 'Your phone’s clock changed',
  noUvData: 'The UV forecast ran out',
  night: 'The sun has set',
  extremeUv: 'The UV is extreme',
  shadeRequired: 'The UV is too high for type I skin',
};

/** "20 + 20 min". */
export function formatSides({ frontMinutes, backMinutes }: SideMinutes): string {
  return formatSideMinutes({ frontMin: frontMinutes, backMin: backMinutes });
}

export function describeCut({ reason, before, after }: SessionCut): string {
  const isShortened = reason === 'higherUv' || reason === 'dailyLimit';
  return isShortened && after.backMinutes > 0
    ? `${CUT_CAUSES[reason]}, so ${formatSides(before)} is cut to ${formatSides(after)}.`
    : `${CUT_CAUSES[reason]}, so there is no more sun time in this session.`;
}

/** What the user should be doing now. */
export function describeActivity(view: SessionView): { title: string; instruction: string } {
  if (view.swimLimit === 'reached') {
    return { title: 'Limit reached', instruction: 'Leave the water and find shade.' };
  }
  if (view.mode === 'swimming') {
    return { title: 'Swimming', instruction: 'This counts toward today’s limit.' };
  }
  if (view.mode === 'paused') {
    return { title: 'Paused', instruction: 'Wait in the shade until you resume.' };
  }
  const sunscreenInstruction = view.spfApplied
    ? 'Stay in the shade while it sinks in.'
    : `Stay in the shade and put on SPF\u00A0${view.session.spf}.`;
  return {
    spf: { title: 'Sunscreen', instruction: sunscreenInstruction },
    front: { title: 'Face up', instruction: 'Never look directly at the sun.' },
    back: { title: 'Face down', instruction: 'Stop if your skin feels hot.' },
    coolDown: { title: 'Cool-down', instruction: 'Rest in the shade and drink some water.' },
  }[view.stage];
}
