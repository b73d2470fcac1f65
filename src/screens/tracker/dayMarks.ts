import type { IconName } from '../../components/ui/IconGlyph';
import type { DaySummary } from '../../engine/history/weekSummary';

interface DayMark {
  label: string;
  icon: IconName;
  appliesTo: (day: DaySummary) => boolean;
}

export const DAY_MARKS: DayMark[] = [
  { label: 'Rest', icon: 'umbrella', appliesTo: ({ isRest }) => isRest },
  { label: 'Check-in', icon: 'camera', appliesTo: ({ checkIns }) => checkIns.length > 0 },
  { label: 'Logged sun', icon: 'sunny', appliesTo: ({ exposureLogs }) => exposureLogs.length > 0 },
];

export function listDayMarks(day: DaySummary): DayMark[] {
  return DAY_MARKS.filter(({ appliesTo }) => appliesTo(day));
}
