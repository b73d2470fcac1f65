import { PlanDayList } from '../../components/plan/PlanDayList';
import { useDestinationTimeNote } from '../../components/plan/useDestinationTimeNote';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { SectionBlock } from '../../components/ui/SectionBlock';
import type { PlanDay } from '../../schemas/plan';
import type { PlanSnapshot } from '../../state/plan/getPlanSnapshot';
import { CheckInPrompt } from './CheckInPrompt';
import { ReminderNotice, SkinTypeNotice } from './PlanNotices';
import { PlanOptions } from './PlanOptions';
import { ProgressCard } from './ProgressCard';
import { TodayActions } from './TodayActions';
import { TodayCard } from './TodayCard';

interface PlanDetailProps {
  snapshot: PlanSnapshot;
  onDeleted?: () => void;
}

/** The blocks of Plan Detail, shared by the Plan tab and a plan's own screen. */
export function PlanDetail({ snapshot, onDeleted }: PlanDetailProps) {
  const { plan, planForecast, planDays, status, today, todayDate } = snapshot;
  const timeNote = useDestinationTimeNote(plan.destination);
  const isActive = status === 'active';
  const todayForecast = today && planForecast.days[today.dayIndex];
  const laterDays = isActive ? planDays.filter(({ date }) => date > todayDate) : [];
  const pastDays = isActive ? planDays.filter(({ date }) => date < todayDate) : planDays;

  const renderDays = (title: string, days: PlanDay[]) =>
    days.length > 0 && (
      <SectionBlock title={title}>
        <PlanDayList planDays={days} planForecast={planForecast} todayDate={todayDate} />
      </SectionBlock>
    );

  return (
    <>
      {timeNote && (
        <FlexRow gap="small" justify="center">
          <IconGlyph name="globe-outline" size={16} color="secondaryText" />
          <AppText variant="caption" color="secondaryText">
            {timeNote}
          </AppText>
        </FlexRow>
      )}
      {isActive && (
        <>
          <SkinTypeNotice plan={plan} />
          <CheckInPrompt snapshot={snapshot} />
          {today && todayForecast && <TodayCard day={today} dayForecast={todayForecast} />}
          {today && <TodayActions today={today} />}
          <ReminderNotice />
        </>
      )}
      {renderDays('Coming up', laterDays)}
      <SectionBlock title="Your tan">
        <ProgressCard snapshot={snapshot} />
      </SectionBlock>
      {renderDays(isActive ? 'So far' : 'Day by day', pastDays)}
      <SectionBlock title="Options">
        <PlanOptions snapshot={snapshot} onDeleted={onDeleted} />
      </SectionBlock>
    </>
  );
}
