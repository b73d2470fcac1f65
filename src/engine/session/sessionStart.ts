import type { ActiveSession } from '../../schemas/activeSession';
import { BURN_REDNESS } from '../checkIn/skinReports';
import type { DoseRecords } from '../dose/dailyDose';
import {
  createInitialProgress,
  type CutReason,
  type SessionCut,
  type SideMinutes,
  SPF_STAGE_MS,
} from './progress';
import { freezeSessionInputs, type SessionStartInput } from './sessionInputs';
import { applySideLimits, findBlockReason, toSideMinutes } from './sideLimits';

/** "higherUv" and "dailyLimit" mean that the cut leaves under 2 minutes a side. */
export type SessionRefusal = Exclude<CutReason, 'clockChanged'>;

export interface SidePreview extends SideMinutes {
  cuts: SessionCut[];
}

export type SessionStartCheck =
  | { refusal: SessionRefusal }
  | {
      refusal: null;
      /** The session to store if the user starts it at `nowMs`. */
      session: ActiveSession;
      withSunscreen: SidePreview;
      /** 0 + 0 if only sunscreen leaves time. */
      withoutSunscreen: SidePreview;
      /** Ask whether the skin is still red before starting. Yes is a report of redness 2. */
      isRednessQuestionDue: boolean;
    };

function previewSides(session: ActiveSession, isProtected: boolean): SidePreview {
  const progress = { ...createInitialProgress(session), isProtected };
  applySideLimits(progress, progress.timeMs + SPF_STAGE_MS);
  return { ...toSideMinutes(progress.durationMs), cuts: progress.cuts };
}

function hasBurnSinceLastSession({ skinReports, sessionLogs }: DoseRecords): boolean {
  const lastStartedAt = sessionLogs.reduce(
    (latest, log) => (log.frontSec > 0 && log.startedAt > latest ? log.startedAt : latest),
    '',
  );
  return skinReports.some(
    ({ redness, createdAt }) => redness >= BURN_REDNESS && createdAt > lastStartedAt,
  );
}

/** Checks both `input.nowMs` and the start of front, so that a started session is not refused. */
export function checkSessionStart(sessionId: string, input: SessionStartInput): SessionStartCheck {
  const session = freezeSessionInputs(sessionId, input);
  if (!session) return { refusal: 'noUvData' };

  const withSunscreen = previewSides(session, true);
  const reason =
    findBlockReason(createInitialProgress(session), input.nowMs) ??
    (withSunscreen.frontMinutes === 0 ? withSunscreen.cuts.at(-1)?.reason : null);
  if (reason && reason !== 'clockChanged') return { refusal: reason };

  return {
    refusal: null,
    session,
    withSunscreen,
    withoutSunscreen: previewSides(session, false),
    isRednessQuestionDue: hasBurnSinceLastSession(input),
  };
}
