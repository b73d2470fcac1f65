import { describe, expect, it } from 'vitest';

import { parseLocalTime } from '../../../test/helpers/buildForecast';
import {
  buildHistoryCheckIn,
  buildHistoryPlan,
  buildHistoryPlanDay,
  buildHistoryRecords,
  buildSessionLog,
  getTestDate,
} from '../../../test/helpers/buildHistoryRecords';
import { type BadgeCode, badgeUnlockSchema } from '../../schemas/badge';
import type { Plan, PlanDay, PlanLength } from '../../schemas/plan';
import { type PassportInput, summarizePassport } from './passport';

type Overrides = Partial<PassportInput>;
const getNoon = (dayIndex: number) => parseLocalTime(getTestDate(dayIndex), '12:00');
const summarize = (overrides: Overrides) =>
  summarizePassport({
    ...buildHistoryRecords(),
    badgeUnlocks: [],
    nowMs: getNoon(6),
    utcOffsetMinutes: 0,
    ...overrides,
  });
const getBadge = (code: BadgeCode, overrides: Overrides) =>
  summarize(overrides).badges.find((badge) => badge.code === code);

const listDates = (count: number) =>
  Array.from({ length: count }, (_, index) => getTestDate(index));
const buildSessions = (count: number) => ({
  sessionLogs: listDates(count).map((date) => buildSessionLog(date)),
});
const buildSeconds = (frontSec: number) => ({
  sessionLogs: [buildSessionLog(getTestDate(0), { frontSec, backSec: 0 })],
});
const buildSydneyStart = (utcTime: string) => ({
  sessionLogs: [
    buildSessionLog(getTestDate(0), {
      startedAt: `${getTestDate(-1)}T${utcTime}.000Z`,
      utcOffsetMinutes: 600,
    }),
  ],
});
const buildCheckIns = (count: number, tanLevel = 2) => ({
  plans: [buildHistoryPlan()],
  checkIns: listDates(count).map((date) => buildHistoryCheckIn(date, { tanLevel })),
});
const buildPlanRecords = (
  statuses: PlanDay['status'][],
  todayIndex: number,
  overrides?: Partial<Plan>,
) => ({
  plans: [buildHistoryPlan({ days: statuses.length as PlanLength, ...overrides })],
  planDays: statuses.map((status, dayIndex) => buildHistoryPlanDay(dayIndex, { status })),
  nowMs: getNoon(todayIndex),
});
const buildDonePlan = (dayCount: number, todayIndex: number) =>
  buildPlanRecords(Array(dayCount).fill('done'), todayIndex);

describe.each<[BadgeCode, Overrides, [number, number], Overrides, number]>([
  ['first_session', buildSeconds(0), [0, 1], buildSessions(1), 0],
  ['first_plan', {}, [0, 1], { plans: [buildHistoryPlan()] }, 0],
  ['early_bird', buildSydneyStart('23:00:00'), [0, 1], buildSydneyStart('22:59:59'), 0],
  ['spf_hero', buildSessions(9), [9, 10], buildSessions(10), 9],
  ['streak_7', buildSessions(6), [6, 7], buildSessions(7), 6],
  ['target_shade', buildCheckIns(1, 5), [5, 6], buildCheckIns(1, 6), 0],
  ['plan_3_done', buildDonePlan(3, 2), [2, 3], buildDonePlan(3, 3), 2],
  ['plan_5_done', buildDonePlan(5, 4), [4, 5], buildDonePlan(5, 5), 4],
  ['plan_7_done', buildDonePlan(7, 6), [6, 7], buildDonePlan(7, 7), 6],
  ['minutes_60', buildSeconds(3599), [59, 60], buildSessions(3), 2],
  ['minutes_300', buildSeconds(17_999), [299, 300], buildSessions(15), 14],
  ['check_ins_5', buildCheckIns(4), [4, 5], buildCheckIns(5), 4],
])('badge %s', (code, lockedInput, [current, target], unlockedInput, unlockDayIndex) => {
  it('shows its progress just below the threshold', () => {
    expect(getBadge(code, lockedInput)).toMatchObject({ unlockDate: null, current, target });
  });

  it('has its date at the threshold', () => {
    expect(getBadge(code, unlockedInput)?.unlockDate).toBe(getTestDate(unlockDayIndex));
  });
});

describe('a plan badge', () => {
  it('allows rest days', () => {
    expect(getBadge('plan_3_done', buildPlanRecords(['done', 'rest', 'rest'], 3))?.unlockDate).toBe(
      getTestDate(2),
    );
  });

  it.each([
    ['a skipped day', buildPlanRecords(['done', 'skipped', 'done'], 3)],
    ['no done day', buildPlanRecords(['rest', 'rest', 'rest'], 3)],
    ['an abandoned plan', buildPlanRecords(['done', 'done', 'done'], 3, { status: 'abandoned' })],
    ['a plan of another length', buildDonePlan(5, 5)],
  ])('stays locked with %s', (_, overrides) => {
    expect(getBadge('plan_3_done', overrides)?.unlockDate).toBeNull();
  });
});

describe('summarizePassport', () => {
  const buildUnlock = (dayIndex: number) => ({
    id: `unlock-${dayIndex}`,
    code: 'first_session' as const,
    date: getTestDate(dayIndex),
    unlockedAt: `${getTestDate(dayIndex)}T12:00:00.000Z`,
  });

  it('totals minutes and the share of sessions with sunscreen', () => {
    const sessionLogs = [true, false].map((spfApplied) =>
      buildSessionLog(getTestDate(0), { spfApplied }),
    );
    expect(summarize({ sessionLogs })).toMatchObject({ totalMinutes: 40, spfRate: 0.5 });
  });

  it('has no SPF rate without sessions', () => {
    expect(summarize({}).spfRate).toBeNull();
  });

  it('reports an earned badge as a valid new unlock', () => {
    const unlocks = badgeUnlockSchema.array().parse(summarize(buildSessions(1)).newUnlocks);
    expect(unlocks).toMatchObject([{ code: 'first_session', date: getTestDate(0) }]);
  });

  it('does not report a stored unlock again', () => {
    expect(summarize({ ...buildSessions(1), badgeUnlocks: [buildUnlock(0)] }).newUnlocks).toEqual(
      [],
    );
  });

  it('keeps the earliest stored date after the history is deleted', () => {
    const badgeUnlocks = [3, 1, 2].map(buildUnlock);
    expect(getBadge('first_session', { badgeUnlocks })?.unlockDate).toBe(getTestDate(1));
  });

  it('names the locked badge that is closest to unlocking', () => {
    expect(summarize(buildSessions(2)).closestBadge).toMatchObject({
      code: 'minutes_60',
      current: 40,
    });
  });
});
