import { describe, expect, it } from 'vitest';

import { derivePlanDays } from '../../src/engine/plan/derivePlanDays';
import {
  buildForecast,
  DEFAULT_START_DATE,
  parseLocalTime,
} from '../../test/helpers/buildForecast';
import { createSampleHistory, FULL_HISTORY } from './sampleHistory';

const nowMs = parseLocalTime(DEFAULT_START_DATE, '08:00');

describe('createSampleHistory', () => {
  it.each([
    [0, ['done', 'done', 'done', 'done', 'done']],
    [1, ['done', 'done', 'done', 'pending', 'pending', 'pending', 'pending']],
  ])('has done every past day of plan %i', (planIndex, expectedStatuses) => {
    const history = createSampleHistory(buildForecast(), nowMs, FULL_HISTORY);

    const planDays = derivePlanDays({
      plan: history.plan[planIndex]!,
      planForecast: history.planForecast[planIndex]!,
      sessionLogs: history.sessionLog,
      skinReports: history.skinReport,
      restDays: [],
      nowMs,
    });

    expect(planDays.map(({ status }) => status)).toEqual(expectedStatuses);
  });

  it('has sessionCount unplanned sessions, each on a past date of its own', () => {
    const { sessionLog } = createSampleHistory(buildForecast(), nowMs, { sessionCount: 2000 });

    const pastDates = sessionLog
      .map(({ date }) => date)
      .filter((date) => date < DEFAULT_START_DATE);
    expect(new Set(pastDates).size).toBe(2000);
  });
});
