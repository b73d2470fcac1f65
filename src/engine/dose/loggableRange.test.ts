import { expect, it } from 'vitest';

import {
  buildForecast,
  DEFAULT_START_DATE,
  parseLocalTime,
} from '../../../test/helpers/buildForecast';
import { createUvCurve } from '../uvCurve';
import { clampExposureSpan, getLoggableRange } from './loggableRange';

const DAY_CURVE = createUvCurve(buildForecast({ dayCount: 1 }).hours);
const getTime = (time: string) => parseLocalTime(DEFAULT_START_DATE, time);
const MORNING = { startMs: getTime('06:00'), endMs: getTime('10:05') };

it('runs from the first UV to the last 5-minute mark', () => {
  expect(getLoggableRange(DAY_CURVE, getTime('10:08'))).toEqual(MORNING);
});

it('ends with the last UV of the day', () => {
  expect(getLoggableRange(DAY_CURVE, getTime('22:00'))?.endMs).toBe(getTime('18:00'));
});

it('is null before the first UV', () => {
  expect(getLoggableRange(DAY_CURVE, getTime('05:00'))).toBeNull();
});

it('starts a span earlier when it would end in the future', () => {
  expect(clampExposureSpan({ startMs: getTime('10:00'), durationMinutes: 60 }, MORNING)).toEqual({
    startMs: getTime('09:05'),
    durationMinutes: 60,
  });
});

it('shortens a span that is longer than the range', () => {
  expect(clampExposureSpan({ startMs: getTime('10:00'), durationMinutes: 600 }, MORNING)).toEqual({
    startMs: getTime('06:00'),
    durationMinutes: 245,
  });
});
