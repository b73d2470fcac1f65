import { recordSessionAction } from '../../../engine/session/sessionEvents';
import { getSessionState } from '../../../engine/session/sessionState';
import { toSideMinutes } from '../../../engine/session/sideLimits';
import type { SessionView } from '../../../state/session/sessionSnapshot';
import { formatSides } from '../sessionText';

export interface SunscreenPrompt {
  action: 'confirmSunscreen' | 'reapply';
  label: string;
  message: string | null;
}

function formatStageSides(stageDurations: SessionView['stageDurations']): string {
  const getDuration = (side: string) =>
    stageDurations.find(({ stage }) => stage === side)?.durationMs ?? 0;
  return formatSides(toSideMinutes({ front: getDuration('front'), back: getDuration('back') }));
}

/** What confirming adds, if anything. It can only add time before front starts. */
function describeSunscreenGain({ session, stage, stageDurations }: SessionView): string | null {
  if (stage !== 'spf') return null;
  const nowMs = Date.parse(session.lastObservedAt) - session.clockOffsetMs;
  const protectedSession = recordSessionAction(session, 'confirmSunscreen', nowMs);
  const protectedSides = formatStageSides(getSessionState(protectedSession, nowMs).segments);
  const currentSides = formatStageSides(stageDurations);
  if (protectedSides === currentSides) return null;
  return `Confirm to get ${protectedSides} instead of ${currentSides}.`;
}

export function getSunscreenPrompt(view: SessionView): SunscreenPrompt | null {
  if (view.mode === 'swimming') return null;
  if (view.isReapplyDue) {
    const message = 'It’s been two hours. Reapply sunscreen.';
    return { action: 'reapply', label: 'I’ve reapplied', message };
  }
  if (!view.needsSunscreen) return null;
  if (view.spfApplied) {
    const message = 'Water washes sunscreen off. Dry yourself and reapply.';
    return { action: 'reapply', label: 'I’ve reapplied', message };
  }
  if (view.stage === 'coolDown') return null;
  const message = describeSunscreenGain(view);
  return { action: 'confirmSunscreen', label: 'Sunscreen is on', message };
}
