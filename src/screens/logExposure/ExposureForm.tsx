import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { describeError } from '../../components/describeError';
import { formatMinutes, getCityName } from '../../components/format/quantityFormat';
import { useFormatter } from '../../components/format/useFormatter';
import { useToast } from '../../components/toast/useToast';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { useGoBack } from '../../components/ui/useGoBack';
import { createExposureLog } from '../../engine/dose/exposureLog';
import {
  clampExposureSpan,
  type ExposureSpan,
  getMaxLogMinutes,
  LOG_STEP_MINUTES,
} from '../../engine/dose/loggableRange';
import type { TimeRange } from '../../engine/outlook/dayOutlook';
import { MINUTE_MS } from '../../engine/time';
import type { UvCurve } from '../../engine/uvCurve';
import type { ExposureLog } from '../../schemas/session';
import { useAppState } from '../../state/AppStateContext';
import { DoseForecast } from './DoseForecast';
import { ExposureChart } from './ExposureChart';
import { StepSlider } from './StepSlider';

interface ExposureFormProps {
  header: ReactNode;
  locationLabel: string;
  dayCurve: UvCurve;
  range: TimeRange;
  span: ExposureSpan;
  onSpanChange: (span: ExposureSpan) => void;
  children: ReactNode;
}

export function ExposureForm(props: ExposureFormProps) {
  const { header, locationLabel, dayCurve, range, onSpanChange, children } = props;
  const { records, services } = useAppState();
  const { formatRangeAt, formatTimeAt } = useFormatter();
  const showToast = useToast();
  const goBack = useGoBack();
  // One id for the form, so that saving again after a failure adds no second log.
  const [id] = useState(services.createId);
  const save = useMutation({
    mutationFn: (log: ExposureLog) => records.saveRecords({ exposureLog: [log] }),
    onSuccess(_, log) {
      showToast(`${formatMinutes(log.durationMinutes)} logged`);
      goBack();
    },
  });

  const span = clampExposureSpan(props.span, range);
  const { startMs, durationMinutes } = span;
  const spanRange = { startMs, endMs: startMs + durationMinutes * MINUTE_MS };
  const log = createExposureLog({ id, curve: dayCurve, ...span });
  // Android's slider holds a 32-bit float, so it takes minutes into the range, not an instant.
  const toMinutes = (timeMs: number) => (timeMs - range.startMs) / MINUTE_MS;

  return (
    <ScreenFrame
      header={header}
      footer={
        <>
          {save.error && <NoticeBanner tone="danger" message={describeError(save.error)} />}
          <ActionButton
            label={`Log ${formatMinutes(durationMinutes)}`}
            isBusy={save.isPending || save.isSuccess}
            onPress={() => log && save.mutate(log)}
          />
        </>
      }
    >
      <SurfaceCard>
        <FlexRow wrap justify="space-between" gap="tiny">
          <AppText variant="caption" color="secondaryText">
            Today in {getCityName(locationLabel)}
          </AppText>
          <AppText variant="captionStrong">{formatRangeAt(dayCurve, spanRange)}</AppText>
        </FlexRow>
        <ExposureChart dayCurve={dayCurve} range={spanRange} />
        <StepSlider
          label="Time in the sun"
          valueText={formatMinutes(durationMinutes)}
          decreaseLabel="5 minutes less"
          increaseLabel="5 minutes more"
          value={durationMinutes}
          minimumValue={LOG_STEP_MINUTES}
          maximumValue={getMaxLogMinutes(range)}
          step={LOG_STEP_MINUTES}
          onChange={(minutes) => onSpanChange({ ...props.span, durationMinutes: minutes })}
        />
        <StepSlider
          label="Starting at"
          valueText={formatTimeAt(dayCurve, startMs)}
          decreaseLabel="Start 5 minutes earlier"
          increaseLabel="Start 5 minutes later"
          value={toMinutes(startMs)}
          minimumValue={0}
          maximumValue={toMinutes(range.endMs) - durationMinutes}
          step={LOG_STEP_MINUTES}
          onChange={(minutes) =>
            onSpanChange({ durationMinutes, startMs: range.startMs + minutes * MINUTE_MS })
          }
        />
      </SurfaceCard>
      {log && <DoseForecast log={log} />}
      {children}
    </ScreenFrame>
  );
}
