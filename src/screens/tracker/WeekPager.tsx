import { useEffect, useRef } from 'react';
import { FlatList } from 'react-native';

import { SPACING } from '../../constants/metrics';
import type { TrackerCalendar } from './useTrackerCalendar';
import { WeekPage } from './WeekPage';

/** Renders the selected week and its neighbours only. Remount it when `width` or the first week changes. */
export function WeekPager({ calendar, width }: { calendar: TrackerCalendar; width: number }) {
  const { weekStartDates, weekIndex, selectWeek } = calendar;
  const listRef = useRef<FlatList<string>>(null);
  const visibleIndexRef = useRef(weekIndex);

  useEffect(() => {
    if (visibleIndexRef.current === weekIndex) return;
    visibleIndexRef.current = weekIndex;
    listRef.current?.scrollToIndex({ index: weekIndex, animated: false });
  }, [weekIndex]);

  return (
    <FlatList
      ref={listRef}
      testID="week-pager"
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      data={weekStartDates}
      keyExtractor={(startDate) => startDate}
      renderItem={({ item }) => <WeekPage calendar={calendar} startDate={item} width={width} />}
      getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
      initialScrollIndex={weekIndex}
      initialNumToRender={1}
      windowSize={3}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) => {
        const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
        if (visibleIndex === visibleIndexRef.current || !weekStartDates[visibleIndex]) return;
        visibleIndexRef.current = visibleIndex;
        selectWeek(visibleIndex);
      }}
      style={{ marginHorizontal: -SPACING.gutter }}
    />
  );
}
