import { expect, it } from 'vitest';

import { createPlanScenario } from '../../../test/helpers/createPlanScenario';
import { calculateDailyDose } from '../dose/dailyDose';

it.each([
  { frontSec: 239, isLimited: true },
  { frontSec: 240, isLimited: false },
])(
  'agrees with the dose rules on whether $frontSec seconds make a session day',
  ({ frontSec, isLimited }) => {
    const { records, addSession, addReport, deriveDays, getDate } = createPlanScenario();
    addSession(1);
    addReport(2, { redness: 1 });
    addSession(2, { frontSec, backSec: 0, isDone: false, completed: false });
    addSession(3);
    const dose = calculateDailyDose({
      ...records,
      exposureLogs: [],
      fitzpatrick: 3,
      date: getDate(4),
    });

    expect(dose.isLimitedAfterRedness).toBe(isLimited);
    expect(deriveDays(4)[3]?.adjustmentReasons.includes('doseLimited')).toBe(isLimited);
  },
);
