import fc from 'fast-check';
import { expect, it } from 'vitest';

import { buildForecast, createBellUv } from '../../../test/helpers/buildForecast';
import { createPlanScenario } from '../../../test/helpers/createPlanScenario';
import { planDaySchema } from '../../schemas/plan';
import { roundHalfUp } from '../rounding';
import { MINUTE_MS } from '../time';
import { createUvCurve, interpolateValue } from '../uvCurve';

const RUN_OPTIONS = { seed: 20270607, numRuns: 100 };

const percentArbitrary = fc.integer({ min: 30, max: 100 });
const forecastArbitrary = fc
  .record({
    peaks: fc.array(fc.integer({ min: 1, max: 16 }), { minLength: 7, maxLength: 7 }),
    transmissions: fc.array(percentArbitrary, { minLength: 1, maxLength: 29 }),
  })
  .map(({ peaks, transmissions }) => {
    const clearSkyUv = (hour, dayIndex) => createBellUv(peaks[dayIndex])(hour, dayIndex);
    const uv = (hour, dayIndex) =>
      (clearSkyUv(hour, dayIndex) * transmissions[(dayIndex * 24 + hour) % transmissions.length]) /
      100;
    return buildForecast({ uv, clearSkyUv, dayCount: 7 });
  });

const optionsArbitrary = fc.record({
  forecast: forecastArbitrary,
  profile: fc.record({ fitzpatrick: fc.integer({ min: 1, max: 6 }), tanLevel: fc.constant(2) }),
  prefersAfternoon: fc.boolean(),
  days: fc.constant(7),
});

const reportArbitrary = fc.record({
  redness: fc.constantFrom(0, 0, 0, 1, 1, 2, 3),
  evenness: fc.integer({ min: 0, max: 3 }),
  tanLevel: fc.integer({ min: 0, max: 6 }),
});

/** What happens on each elapsed day. */
const historyArbitrary = fc.array(
  fc.record({
    morningReport: fc.option(reportArbitrary, { freq: 2 }),
    action: fc.constantFrom('done', 'done', 'partial', 'rest', 'none'),
    eveningReport: fc.option(reportArbitrary, { freq: 2 }),
  }),
  { maxLength: 6 },
);

function playDay(scenario, dayNumber, { morningReport, action, eveningReport }) {
  if (morningReport) scenario.addReport(dayNumber, morningReport);
  if (scenario.deriveDays(dayNumber)[dayNumber - 1].status === 'pending') {
    if (action === 'rest') scenario.addRestDay(dayNumber);
    else if (action !== 'none') scenario.addSession(dayNumber, { isDone: action === 'done' });
  }
  if (eveningReport) scenario.addReport(dayNumber, eveningReport, '19:00');
}

/** Runs `check` on the morning after a random history of a random plan. */
function assertProperty(arbitrary, check) {
  const property = fc.property(
    optionsArbitrary,
    historyArbitrary,
    arbitrary,
    (options, history, value) => {
      const scenario = createPlanScenario(options);
      history.forEach((events, dayIndex) => playDay(scenario, dayIndex + 1, events));
      check({ scenario, today: history.length + 1, forecast: options.forecast }, value);
    },
  );
  fc.assert(property, RUN_OPTIONS);
}

const listSessionDays = (days) => days.filter((day) => day.status !== 'rest');
const calculateDose = (day) => (day.frontMin + day.backMin) * day.windowUv;

it('fits every session in its window', () => {
  assertProperty(fc.constant(null), ({ scenario, today }) => {
    for (const day of listSessionDays(scenario.deriveDays(today))) {
      const windowMs = Date.parse(day.windowEndsAt) - Date.parse(day.windowStartsAt);
      expect((day.frontMin + day.backMin) * MINUTE_MS).toBeLessThanOrEqual(windowMs);
    }
  });
});

it('keeps every window in UV 3 to 6 with clear-sky UV below 8', () => {
  assertProperty(fc.constant(null), ({ scenario, today, forecast }) => {
    const curve = createUvCurve(forecast.hours);
    for (const day of listSessionDays(scenario.deriveDays(today))) {
      const endTime = Date.parse(day.windowEndsAt);
      for (
        let timeMs = Date.parse(day.windowStartsAt);
        timeMs <= endTime;
        timeMs += 5 * MINUTE_MS
      ) {
        expect([3, 4, 5, 6]).toContain(roundHalfUp(interpolateValue(curve, 'uv', timeMs)));
        expect(interpolateValue(curve, 'clearSkyUv', timeMs)).toBeLessThan(8);
      }
    }
  });
});

it('never exceeds 100 percent or 30 minutes a side', () => {
  assertProperty(fc.constant(null), ({ scenario, today }) => {
    for (const day of scenario.deriveDays(today)) {
      expect(day.exposurePercent).toBeLessThanOrEqual(100);
      expect(planDaySchema.parse(day)).toEqual(day);
    }
  });
});

it('changes nothing when a report is repeated', () => {
  assertProperty(reportArbitrary, ({ scenario, today }, report) => {
    scenario.addReport(today, report);
    const expectedDays = scenario.deriveDays(today);
    scenario.addReport(today, report);
    expect(scenario.deriveDays(today)).toEqual(expectedDays);
  });
});

it('never raises the dose of a day after redness', () => {
  assertProperty(
    fc.tuple(fc.option(reportArbitrary), reportArbitrary, fc.integer({ min: 1, max: 3 })),
    ({ scenario, today }, [earlierReport, report, redness]) => {
      if (earlierReport) scenario.addReport(today, earlierReport, '06:00');
      const beforeDays = scenario.deriveDays(today);
      scenario.addReport(today, { ...report, redness });
      for (const day of scenario.deriveDays(today)) {
        expect(calculateDose(day)).toBeLessThanOrEqual(calculateDose(beforeDays[day.dayIndex]));
      }
    },
  );
});

it('never changes a past or done day', () => {
  assertProperty(
    fc.tuple(reportArbitrary, forecastArbitrary),
    ({ scenario, today }, [report, newerForecast]) => {
      playDay(scenario, today, { action: 'done' });
      const beforeDays = scenario.deriveDays(today, '12:00');
      const finalDayCount = beforeDays[today - 1].status === 'done' ? today : today - 1;
      scenario.addReport(today, report, '13:00');
      scenario.applyForecast(newerForecast, today, '14:00');
      expect(scenario.deriveDays(9).slice(0, finalDayCount)).toEqual(
        beforeDays.slice(0, finalDayCount),
      );
    },
  );
});

it('keeps the stored record when only the time has changed', () => {
  assertProperty(fc.integer({ min: 10, max: 23 }), ({ scenario, today, forecast }, hour) => {
    const { planForecast } = scenario.records;
    expect(scenario.applyForecast(forecast, today, `${hour}:07`)).toBe(planForecast);
  });
});
