import type { PlanDay, PlanForecast } from '../../schemas/plan';
import { PlanDayCard } from './PlanDayCard';

interface PlanDayListProps {
  planDays: readonly PlanDay[];
  planForecast: PlanForecast;
  todayDate: string;
}

export function PlanDayList({ planDays, planForecast, todayDate }: PlanDayListProps) {
  return planDays.map((day) => {
    const dayForecast = planForecast.days[day.dayIndex];
    return (
      dayForecast && (
        <PlanDayCard key={day.id} day={day} dayForecast={dayForecast} todayDate={todayDate} />
      )
    );
  });
}
