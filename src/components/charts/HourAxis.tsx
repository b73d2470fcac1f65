import { StyleSheet, View } from 'react-native';

import { getLocalTime } from '../../engine/time';
import type { UvCurve } from '../../engine/uvCurve';
import { useFormatter } from '../format/useFormatter';
import { AppText } from '../ui/AppText';
import type { UvChartScale } from './uvChartScale';

const LABEL_WIDTH = 48;

interface HourAxisProps {
  curve: UvCurve;
  scale: UvChartScale;
  hours: readonly number[];
}

/** Local hour labels under a `UvChart`, placed by instant so that a 25-hour day is right. */
export function HourAxis({ curve, scale, hours }: HourAxisProps) {
  const { formatHour } = useFormatter();
  const findPoint = (hour: number) =>
    curve.find(
      (point) => Number(getLocalTime(point.timeMs, point.utcOffsetMinutes).slice(0, 2)) === hour,
    );
  return (
    <View aria-hidden style={styles.axis}>
      {hours.map((hour) => {
        const point = findPoint(hour);
        if (!point) return null;
        return (
          <AppText
            key={hour}
            variant="label"
            color="secondaryText"
            align="center"
            style={[styles.label, { left: scale.getX(point.timeMs) - LABEL_WIDTH / 2 }]}
          >
            {formatHour(hour)}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 16 },
  label: { position: 'absolute', width: LABEL_WIDTH },
});
