import { describe, expect, it } from 'vitest';

import { scoreCheckIn } from './scoreCheckIn';

function buildChange({ erythema = 0, maxErythema = erythema, pigment = 0, patchiness = 0 }) {
  return { erythema, maxErythema, pigment, patchiness };
}

function buildCheckIn(dayNumber, fields = {}) {
  return { date: `2027-06-0${dayNumber}`, redness: 0, evenness: 3, tanLevel: 2, ...fields };
}

function scoreChange(change, contextFields = {}) {
  const context = { date: '2027-06-09', profile: { tanLevel: 2 }, previousCheckIns: [] };
  return scoreCheckIn({ ...context, ...contextFields }, change && buildChange(change));
}

/** Scores one change a day, sending each result back as the app does. */
function scoreSeries(changes) {
  const checkIns = [];
  for (const [index, change] of changes.entries()) {
    const { date } = buildCheckIn(index + 1);
    checkIns.push({ ...scoreChange(change, { date, previousCheckIns: checkIns }), date });
  }
  return checkIns;
}

describe('redness', () => {
  it.each([
    [-4, 0],
    [1, 0],
    [4, 1],
    [8, 2],
    [20, 3],
  ])('maps a change of %i in a* to %i', (erythema, expectedRedness) => {
    expect(scoreChange({ erythema }).redness).toBe(expectedRedness);
  });

  it('adds the change to the redness of the latest check-in', () => {
    const previousCheckIns = [buildCheckIn(8, { redness: 1 }), buildCheckIn(7)];
    expect(scoreChange({ erythema: 4 }, { previousCheckIns }).redness).toBe(2);
  });

  it('adds the change to previousPhotoRedness when the comparison photo is older', () => {
    const previousCheckIns = [buildCheckIn(8, { redness: 2, rednessIndex: 2 })];
    const scores = scoreChange({ erythema: 4 }, { previousCheckIns, previousPhotoRedness: 0 });
    expect(scores.redness).toBe(1);
  });

  it('does not add a repeated check-in to itself', () => {
    const previousCheckIns = [buildCheckIn(9, { redness: 2 })];
    expect(scoreChange({ erythema: 8 }, { previousCheckIns }).redness).toBe(2);
  });

  it('does not carry over redness that was only reported', () => {
    const previousCheckIns = [buildCheckIn(8, { redness: 2, rednessIndex: 0 })];
    expect(scoreChange({}, { previousCheckIns, previousPhotoRedness: 2 }).redness).toBe(0);
  });

  it('follows a slow rise and a slow recovery', () => {
    const series = scoreSeries([1.5, 1.5, 1.5, -1.5, -1.5].map((erythema) => ({ erythema })));
    expect(series.map(({ redness }) => redness)).toEqual([0, 1, 1, 1, 0]);
  });

  it('stays red on an equally red morning', () => {
    const series = scoreSeries([{ erythema: 1, maxErythema: 3 }, {}]);
    expect(series.map(({ redness }) => redness)).toEqual([1, 1]);
  });

  it('does not accumulate upper estimates', () => {
    expect(scoreSeries(Array(6).fill({ maxErythema: 1 })).at(-1).redness).toBe(0);
  });

  it('reports a rise after a pale morning', () => {
    expect(scoreSeries([{ erythema: -3 }, { erythema: 4 }])[1].redness).toBe(1);
  });
});

describe('evenness', () => {
  it('falls with patchiness', () => {
    expect(scoreChange({ patchiness: 3 }).evenness).toBe(1);
  });

  it('is even after a red photo', () => {
    expect(scoreChange({ patchiness: 3 }, { previousPhotoRedness: 1 }).evenness).toBe(3);
  });

  it('is even when redness fades that no check-in recorded', () => {
    expect(scoreChange({ erythema: -4, patchiness: 3 }).evenness).toBe(3);
  });
});

describe('tan level', () => {
  it('accumulates changes of less than a level a day', () => {
    const series = scoreSeries(Array(6).fill({ pigment: 0.04 }));
    expect(series.map(({ tanLevel }) => tanLevel)).toEqual([2, 2, 3, 3, 4, 4]);
  });

  it('ignores one photo that is a level darker than its neighbours', () => {
    const series = scoreSeries([0, 0.1, -0.1, 0].map((pigment) => ({ pigment })));
    expect(series.map(({ tanLevel }) => tanLevel)).toEqual([2, 2, 2, 2]);
  });

  it('does not fall', () => {
    expect(scoreChange({ pigment: -0.3 }).tanLevel).toBe(2);
  });

  it('stays at the latest level for a baseline', () => {
    const previousCheckIns = [buildCheckIn(8, { tanLevel: 4 })];
    expect(scoreChange(null, { previousCheckIns }).tanLevel).toBe(4);
  });
});
