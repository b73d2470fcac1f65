import { describe, expect, it } from 'vitest';

import { buildActiveSession, getMinuteTime } from '../../../test/helpers/buildActiveSession';
import { getTestDate } from '../../../test/helpers/buildHistoryRecords';
import { toInstant } from '../time';
import { createSessionLog } from './sessionLog';

const createLogNextDay = (actions: Parameters<typeof buildActiveSession>[0]) =>
  createSessionLog(buildActiveSession(actions), getMinuteTime(24 * 60));
const getInstant = (minute: number) => toInstant(getMinuteTime(minute));

describe('createSessionLog', () => {
  it('is null while the session runs', () => {
    expect(createSessionLog(buildActiveSession(), getMinuteTime(10))).toBeNull();
  });

  it('has the true end of a session that ended while the app was closed', () => {
    expect(createLogNextDay([[1, 'confirmSunscreen']])).toEqual({
      id: 'active',
      planDayId: 'plan:0',
      date: getTestDate(0),
      utcOffsetMinutes: 0,
      startedAt: getInstant(0),
      endedAt: getInstant(47),
      frontSec: 1200,
      backSec: 1200,
      spfApplied: true,
      reapplyCount: 0,
      uvAtStart: 6,
      completed: true,
      isDone: true,
      countedDose: 180,
    });
  });

  it.each([
    [33.9, false],
    [34, true],
  ])('stopped at minute %d of 20 + 20 is incomplete, with isDone %s', (minute, isDone) => {
    expect(
      createLogNextDay([
        [0, 'confirmSunscreen'],
        [minute, 'stop'],
      ]),
    ).toMatchObject({ completed: false, isDone });
  });

  it('measures the 80 percent against the sides that front started with', () => {
    expect(createLogNextDay([[23, 'stop']])).toMatchObject({
      frontSec: 780,
      backSec: 480,
      isDone: true,
    });
  });

  it('is neither completed nor done when stopped in the SPF stage', () => {
    expect(createLogNextDay([[1, 'stop']])).toMatchObject({ completed: false, isDone: false });
  });

  it('is completed when finished during cool-down', () => {
    expect(createLogNextDay([[29, 'finish']])).toMatchObject({
      completed: true,
      endedAt: getInstant(29),
    });
  });

  it('ends a session left paused overnight at the pause', () => {
    expect(createLogNextDay([[7, 'pause']])).toMatchObject({
      endedAt: getInstant(7),
      frontSec: 300,
      completed: false,
    });
  });

  it('ignores a resume after sunset', () => {
    expect(
      createLogNextDay([
        [7, 'pause'],
        [23 * 60, 'resume'],
      ]),
    ).toEqual(createLogNextDay([[7, 'pause']]));
  });

  it('counts a swim left open until sunset', () => {
    expect(createLogNextDay([[0, 'swim']])).toMatchObject({
      endedAt: getInstant(480),
      countedDose: 480 * 9,
    });
  });
});
