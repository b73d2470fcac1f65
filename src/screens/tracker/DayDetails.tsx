import { formatRelativeDate } from '../../components/format/dateFormat';
import { useFormatter } from '../../components/format/useFormatter';
import { formatPlanWindow, formatSideMinutes } from '../../components/plan/planDayText';
import { SectionBlock } from '../../components/ui/SectionBlock';
import type { DaySummary } from '../../engine/history/weekSummary';
import { CheckInEntry } from './CheckInEntry';
import { listDayMarks } from './dayMarks';
import { EntryCard } from './EntryCard';
import { ExposureEntry } from './ExposureEntry';
import { SessionEntry } from './SessionEntry';

const REST_DAY_TEXT = { title: 'Rest day', subtitle: 'Your skin recovers and your streak holds.' };
/** A burn report makes its own date a rest day, also after that date's session. */
const REST_AFTER_SESSION_TEXT = { title: 'Rest advised', subtitle: 'No more sun for the day.' };

export function DayDetails({ day, today }: { day: DaySummary; today: string }) {
  const formatter = useFormatter();
  const { date, isRest, sessionLogs, exposureLogs, checkIns, pendingPlanDay } = day;
  const isEmpty = !pendingPlanDay && sessionLogs.length === 0 && listDayMarks(day).length === 0;
  const restText = sessionLogs.length > 0 ? REST_AFTER_SESSION_TEXT : REST_DAY_TEXT;
  return (
    <SectionBlock title={formatRelativeDate(date, today, 'full')}>
      {sessionLogs.map((log) => (
        <SessionEntry key={log.id} log={log} isToday={date === today} />
      ))}
      {isRest && <EntryCard icon="umbrella" {...restText} />}
      {pendingPlanDay && (
        <EntryCard
          icon="calendar"
          title="Planned session"
          subtitle={[
            formatPlanWindow(pendingPlanDay, formatter),
            formatSideMinutes(pendingPlanDay),
            `SPF\u00A0${pendingPlanDay.spf}`,
          ].join(' · ')}
        />
      )}
      {exposureLogs.map((log) => (
        <ExposureEntry key={log.id} log={log} />
      ))}
      {checkIns.map((checkIn) => (
        <CheckInEntry key={checkIn.id} checkIn={checkIn} />
      ))}
      {isEmpty && (
        <EntryCard
          icon="leaf-outline"
          tone="neutral"
          title={date > today ? 'Nothing planned' : 'Nothing recorded'}
          subtitle="Days out of the sun are good for your skin."
        />
      )}
    </SectionBlock>
  );
}
