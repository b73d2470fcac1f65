import { useWindowDimensions } from 'react-native';

import { HistoryNotice, HistorySkeleton } from '../../components/history/HistoryStatus';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { HeroHeader, HeroTitle } from '../../components/ui/HeroHeader';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { StatFigure } from '../../components/ui/StatFigure';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { SPACING } from '../../constants/metrics';
import { useAppState } from '../../state/AppStateContext';
import { useIsRestoringHistory } from '../../state/sync/useIsRestoringHistory';
import { DayDetails } from './DayDetails';
import { EmptyTracker } from './EmptyTracker';
import { formatSpfRate } from './historyText';
import { TrackerHero } from './TrackerHero';
import { useTrackerCalendar } from './useTrackerCalendar';

/** Below this window width at 100% text size, the four totals take two rows. */
const MIN_SINGLE_ROW_WIDTH = 350;

export function TrackerScreen() {
  const { sync } = useAppState();
  const isRestoring = useIsRestoringHistory();
  const calendar = useTrackerCalendar();
  const { width, fontScale } = useWindowDimensions();
  const totalStyle = width / fontScale < MIN_SINGLE_ROW_WIDTH && ({ flexBasis: '40%' } as const);
  const { week, today, selectedDate } = calendar;
  const selectedDay = week.days.find(({ date }) => date === selectedDate);

  if (!calendar.hasHistory) {
    return (
      <ScreenFrame
        hero={
          <HeroHeader>
            <HeroTitle overline="Minutes a day" title="Tracker" />
          </HeroHeader>
        }
        onRefresh={sync.syncRecords}
      >
        {isRestoring ? <HistorySkeleton /> : <EmptyTracker />}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame hero={<TrackerHero calendar={calendar} />} onRefresh={sync.syncRecords}>
      <HistoryNotice />
      <SurfaceCard style={{ gap: SPACING.tiny, paddingVertical: SPACING.item }}>
        <AppText variant="overline" color="secondaryText">
          Week’s totals
        </AppText>
        <FlexRow wrap align="flex-start">
          <StatFigure label="Minutes" value={String(week.totalMinutes)} style={totalStyle} />
          <StatFigure label="Sessions" value={String(week.sessionCount)} style={totalStyle} />
          <StatFigure label="SPF use" value={formatSpfRate(week.spfRate)} style={totalStyle} />
          <StatFigure label="Check-ins" value={String(week.checkInCount)} style={totalStyle} />
        </FlexRow>
      </SurfaceCard>
      {selectedDay && <DayDetails day={selectedDay} today={today} />}
    </ScreenFrame>
  );
}
