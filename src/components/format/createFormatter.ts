import { getLocalTime } from '../../engine/time';
import { getLocalTimeAt, type UvCurve } from '../../engine/uvCurve';
import type { LocaleSettings } from '../../services/system/SystemAccess';

export type FormatOptions = Pick<LocaleSettings, 'uses24HourClock' | 'temperatureUnit'>;
export type Formatter = ReturnType<typeof createFormatter>;

/** Formats times and temperatures as the phone and the user's settings ask. */
export function createFormatter({ uses24HourClock, temperatureUnit }: FormatOptions) {
  const getTwelveHour = (hour: number) => hour % 12 || 12;
  const getPeriod = (hour: number) => (hour % 24 < 12 ? 'AM' : 'PM');

  /** Formats an `HH:MM` time. */
  function formatClockTime(localTime: string): string {
    if (uses24HourClock) return localTime;
    const hour = Number(localTime.slice(0, 2));
    return `${getTwelveHour(hour)}${localTime.slice(2)}\u00A0${getPeriod(hour)}`;
  }

  function formatClockRange(startTime: string, endTime: string): string {
    return `${formatClockTime(startTime)}–${formatClockTime(endTime)}`;
  }

  return {
    formatClockTime,
    formatClockRange,
    formatTime: (timeMs: number, utcOffsetMinutes: number) =>
      formatClockTime(getLocalTime(timeMs, utcOffsetMinutes)),
    /** The time at the curve's location. */
    formatTimeAt: (curve: UvCurve, timeMs: number) =>
      formatClockTime(getLocalTimeAt(curve, timeMs)),
    formatRangeAt: (curve: UvCurve, { startMs, endMs }: { startMs: number; endMs: number }) =>
      formatClockRange(getLocalTimeAt(curve, startMs), getLocalTimeAt(curve, endMs)),
    /** A short axis label for a whole hour. */
    formatHour: (hour: number) =>
      uses24HourClock
        ? `${String(hour).padStart(2, '0')}:00`
        : `${getTwelveHour(hour)} ${getPeriod(hour)}`,
    formatTemperature: (tempC: number) =>
      temperatureUnit === 'celsius'
        ? `${Math.round(tempC)}°C`
        : `${Math.round(tempC * 1.8 + 32)}°F`,
  };
}
