import { describe, expect, it } from 'vitest';

import { createPlanScenario } from '../../../test/helpers/createPlanScenario';
import { getCheckInAvailability } from './checkInAvailability';
import { listComparisonPhotos } from './comparisonPhotos';
import { getRednessByDate, isBurnRestDate } from './skinReports';
import { getCurrentTanLevel, getTanLevelSeries } from './tanLevel';

const { plan } = createPlanScenario().records;

function buildCheckIn(date, fields = {}) {
  const scores = { redness: 0, evenness: 3, tanLevel: 3 };
  return {
    id: date,
    planId: plan.id,
    date,
    photoId: date,
    createdAt: `${date}T07:00:00Z`,
    ...scores,
    ...fields,
  };
}

it('keeps the highest redness of a date', () => {
  const reports = [1, 3, 0].map((redness) => ({ date: '2027-06-08', redness }));
  expect(getRednessByDate(reports).get('2027-06-08')).toBe(3);
});

it('rests on the date of a burn and the day after', () => {
  const reports = [
    { date: '2027-06-30', redness: 2 },
    { date: '2027-07-02', redness: 1 },
  ];
  const dates = ['2027-06-29', '2027-06-30', '2027-07-01', '2027-07-02'];
  expect(dates.map((date) => isBurnRestDate(reports, date))).toEqual([false, true, true, false]);
});

it.each([
  ['2027-06-06', 'planNotStarted'],
  ['2027-06-08', 'alreadyDone'],
  ['2027-06-11', 'available'],
  ['2027-06-12', 'planEnded'],
])('a check-in on %s is %s', (date, expected) => {
  expect(getCheckInAvailability(plan, [buildCheckIn('2027-06-08')], date)).toBe(expected);
});

it('orders comparison photos from the latest check-in to the profile selfie', () => {
  const checkIns = [
    buildCheckIn('2027-06-07'),
    buildCheckIn('2027-06-09', { photoId: null }),
    buildCheckIn('2027-06-08'),
  ];
  const profile = { photoId: 'selfie', tanLevel: 2, createdAt: '2027-06-01T10:00:00Z' };
  const photoIds = listComparisonPhotos(checkIns, profile).map((photo) => photo.photoId);
  expect(photoIds).toEqual(['2027-06-08', '2027-06-07', 'selfie']);
});

it.each([
  [0.1, 0],
  [1.45, 2],
])(
  'gives a comparison photo with redness index %d its own redness %i',
  (rednessIndex, expected) => {
    const checkIn = buildCheckIn('2027-06-07', { redness: 3, rednessIndex });
    expect(listComparisonPhotos([checkIn], null)[0]?.redness).toBe(expected);
  },
);

describe('tan level', () => {
  const records = [
    buildCheckIn('2027-06-09', { tanLevel: 4 }),
    buildCheckIn('2027-06-08'),
    buildCheckIn('2027-06-10', { tanLevel: null }),
    buildCheckIn('2027-06-11', { tanLevel: 9, planId: 'plan-2' }),
  ];

  it('is charted from the profile through the measurements of the plan', () => {
    expect(getTanLevelSeries(plan, records)).toEqual([
      { date: '2027-06-07', tanLevel: 2 },
      { date: '2027-06-08', tanLevel: 3 },
      { date: '2027-06-09', tanLevel: 4 },
    ]);
  });

  it('is the latest measurement', () => {
    expect(getCurrentTanLevel(plan, records)).toBe(4);
  });
});
