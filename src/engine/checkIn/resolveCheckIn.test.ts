import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createPlanScenario, listFrontMinutes } from '../../../test/helpers/createPlanScenario';
import { checkInContextSchema } from '../../schemas/checkIn';
import { resolveCheckIn } from './resolveCheckIn';

const CLEAR_SKIN = { redness: 0, evenness: 3, tanLevel: 2 };
const NOW_MS = Date.parse('2027-06-08T07:00:00Z');
const RUN_OPTIONS = { seed: 20270608, numRuns: 100 };

/** Day 1 is done and the check-in is on day 2. */
function createContext(fields = {}) {
  const scenario = createPlanScenario();
  scenario.addSession(1);
  const { profile, targetShade } = scenario.records.plan;
  const planDays = scenario.deriveDays(2);
  return {
    date: scenario.getDate(2),
    profile,
    targetShade,
    planDays,
    previousCheckIns: [],
    ...fields,
  };
}

function resolveScores(context, scores = {}, nowMs = NOW_MS) {
  return resolveCheckIn(checkInContextSchema.parse(context), { ...CLEAR_SKIN, ...scores }, nowMs);
}

function listMinutes(planDays) {
  return planDays.map(({ status, frontMin, backMin, exposurePercent }) => ({
    status,
    frontMin,
    backMin,
    exposurePercent,
  }));
}

function omitOptionalFields(day) {
  const {
    windowStartsAt,
    windowEndsAt,
    dataSource,
    restReason,
    adjustmentReasons,
    beforeForecastChange,
    ...requiredFields
  } = day;
  return requiredFields;
}

describe.each([
  ['clear skin', {}, [15, 18, 20, 20], [15, 18, 20, 20]],
  ['redness 2', { redness: 2 }, ['rest', 'rest', 16, 16], [0, 0, 16, 16]],
  ['redness 3', { redness: 3 }, ['rest', 'rest', 16, 16], [0, 0, 16, 16]],
  ['redness 1', { redness: 1 }, [12, 12, 15, 18], [12, 12, 15, 18]],
  ['uneven tone', { evenness: 1 }, [15, 18, 20, 20], [18, 22, 24, 24]],
  ['the target reached', { tanLevel: 3, evenness: 1 }, [12, 12, 12, 12], [12, 12, 12, 12]],
])('%s on day 2', (_name, scores, expectedFront, expectedBack) => {
  const context = createContext({ targetShade: 3 });
  const { planDays } = resolveScores(context, scores);

  it('sets the minutes of days 2 to 5', () => {
    expect(listFrontMinutes(planDays.slice(1))).toEqual(expectedFront);
    expect(planDays.slice(1).map((day) => day.backMin)).toEqual(expectedBack);
  });

  it('leaves the done day unchanged', () => {
    expect(planDays[0]).toEqual(context.planDays[0]);
  });

  it('changes nothing when repeated with only the required fields', () => {
    const repeated = resolveScores(
      { ...context, planDays: planDays.map(omitOptionalFields) },
      scores,
    );
    expect(repeated.planDays.map(omitOptionalFields)).toEqual(planDays.map(omitOptionalFields));
  });
});

it('sets adjustedAt on the changed days only', () => {
  const { planDays } = resolveScores(createContext(), { redness: 1 });
  expect(planDays.map((day) => day.adjustedAt)).toEqual([
    null,
    ...Array(4).fill('2027-06-08T07:00:00.000Z'),
  ]);
});

it.each([
  [0, 2],
  [2, 0],
])(
  'takes the higher of measured redness %i and reported redness %i',
  (redness, reportedRedness) => {
    expect(resolveScores(createContext({ reportedRedness }), { redness }).redness).toBe(2);
  },
);

it('keeps a reduction whose check-in was deleted', () => {
  const { planDays } = resolveScores(createContext(), { redness: 2 });
  expect(resolveScores(createContext({ planDays }), { evenness: 0 }).planDays).toEqual(planDays);
});

it('skips a pending day before the date of the check-in', () => {
  const { planDays } = resolveScores(createContext({ date: '2027-06-09' }));
  expect(planDays[1].status).toBe('skipped');
  expect(listFrontMinutes(planDays.slice(2))).toEqual([15, 18, 20]);
});

describe('tan level', () => {
  it('rises by at most 1 a day', () => {
    expect(resolveScores(createContext(), { tanLevel: 7 }).tanLevel).toBe(3);
  });

  it('rises by at most 2 in two days', () => {
    const previousCheckIns = [{ ...CLEAR_SKIN, tanLevel: 3, date: '2027-06-08' }];
    const context = createContext({ date: '2027-06-10', previousCheckIns });
    expect(resolveScores(context, { tanLevel: 9 }).tanLevel).toBe(5);
  });

  it('does not rise twice on one date', () => {
    const previousCheckIns = [{ ...CLEAR_SKIN, tanLevel: 3, date: '2027-06-08' }];
    expect(resolveScores(createContext({ previousCheckIns }), { tanLevel: 7 }).tanLevel).toBe(3);
  });

  it('does not rise while the skin is red', () => {
    expect(resolveScores(createContext({ reportedRedness: 1 }), { tanLevel: 7 }).tanLevel).toBe(2);
  });
});

describe('for any series of check-ins', () => {
  const seriesArbitrary = fc.array(
    fc.record({
      redness: fc.constantFrom(0, 0, 0, 1, 1, 2, 3),
      evenness: fc.integer({ min: 0, max: 3 }),
      tanLevel: fc.integer({ min: 0, max: 8 }),
      isDone: fc.boolean(),
    }),
    { minLength: 1, maxLength: 7 },
  );

  /** Runs `check` after each morning's check-in. */
  function assertProperty(check) {
    const property = fc.property(seriesArbitrary, (series) => {
      const scenario = createPlanScenario({ days: 7, targetShade: 4 });
      const freshDays = scenario.deriveDays();
      const previousCheckIns = [];
      for (const [dayIndex, { isDone, ...measured }] of series.entries()) {
        const dayNumber = dayIndex + 1;
        const date = scenario.getDate(dayNumber);
        const { profile, targetShade } = scenario.records.plan;
        const context = {
          date,
          profile,
          targetShade,
          planDays: scenario.deriveDays(dayNumber),
          previousCheckIns,
        };
        const { planDays, ...scores } = resolveScores(context, measured);
        scenario.addReport(dayNumber, scores);
        const derivedDays = scenario.deriveDays(dayNumber);
        check({ context, measured, scores, planDays, derivedDays, freshDays });
        previousCheckIns.push({ ...scores, date });
        if (isDone && planDays[dayIndex].status === 'pending') scenario.addSession(dayNumber);
      }
    });
    fc.assert(property, RUN_OPTIONS);
  }

  it('gives the minutes that the phone derives', () => {
    assertProperty(({ planDays, derivedDays }) => {
      expect(listMinutes(planDays)).toEqual(listMinutes(derivedDays));
    });
  });

  it('changes nothing when a check-in is repeated', () => {
    assertProperty(({ context, measured, scores, planDays }) => {
      const previousCheckIns = [...context.previousCheckIns, { ...scores, date: context.date }];
      const repeated = resolveScores(
        { ...context, planDays, previousCheckIns },
        measured,
        NOW_MS + 1,
      );
      expect(repeated).toEqual({ ...scores, planDays });
    });
  });

  it('gives the same remaining days from unadjusted plan days', () => {
    assertProperty(({ context, measured, planDays, freshDays }) => {
      const sentDays = freshDays.map((day) =>
        planDays[day.dayIndex].status === 'done' ? { ...day, status: 'done' } : day,
      );
      const result = resolveScores({ ...context, planDays: sentDays }, measured);
      const isRemaining = (day) => day.date >= context.date;
      expect(listMinutes(result.planDays.filter(isRemaining))).toEqual(
        listMinutes(planDays.filter(isRemaining)),
      );
    });
  });
});
