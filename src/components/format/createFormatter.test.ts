import { expect, test } from 'vitest';

import { createFormatter } from './createFormatter';

const metricFormatter = createFormatter({ uses24HourClock: true, temperatureUnit: 'celsius' });
const usFormatter = createFormatter({ uses24HourClock: false, temperatureUnit: 'fahrenheit' });

test.each([
  ['00:05', '12:05\u00A0AM'],
  ['09:30', '9:30\u00A0AM'],
  ['12:00', '12:00\u00A0PM'],
  ['23:59', '11:59\u00A0PM'],
])('%s is %s on a 12-hour clock', (localTime, expected) => {
  expect(usFormatter.formatClockTime(localTime)).toBe(expected);
});

test('a time is that of the given offset', () => {
  expect(metricFormatter.formatTime(Date.parse('2027-01-20T15:00:00Z'), -300)).toBe('10:00');
});

test('a temperature converts to Fahrenheit', () => {
  expect(usFormatter.formatTemperature(27)).toBe('81°F');
});

test('a temperature just below zero has no minus sign', () => {
  expect(metricFormatter.formatTemperature(-0.3)).toBe('0°C');
});
