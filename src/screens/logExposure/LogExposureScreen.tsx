import { useState } from 'react';

import { getCityName } from '../../components/format/quantityFormat';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { useGoBack } from '../../components/ui/useGoBack';
import { type ExposureSpan, getLoggableRange } from '../../engine/dose/loggableRange';
import { MINUTE_MS } from '../../engine/time';
import { createUvCurve, getLocalDateAt, sliceCurveByDate } from '../../engine/uvCurve';
import { useSessionLocation } from '../../state/session/useSessionLocation';
import { useCurrentTime } from '../../state/useCurrentTime';
import { ChangeLocationButton } from '../session/location/ChangeLocationButton';
import { LocationPrompt } from '../session/location/LocationPrompt';
import { StrongerCityNotice } from '../session/location/StrongerCityNotice';
import { ExposureForm } from './ExposureForm';

/** Clamped to the day, this is the latest half hour of sun. */
const INITIAL_SPAN: ExposureSpan = { startMs: Infinity, durationMinutes: 30 };

export function LogExposureScreen() {
  const goBack = useGoBack();
  const nowMs = useCurrentTime(MINUTE_MS);
  const locationState = useSessionLocation(nowMs);
  const [span, setSpan] = useState(INITIAL_SPAN);
  const header = <ScreenHeader kind="sheet" title="Log sun time" />;
  const { location } = locationState;

  if (locationState.isLoading || location.status !== 'resolved') {
    return (
      <ScreenFrame header={header}>
        <LocationPrompt locationState={locationState} />
      </ScreenFrame>
    );
  }

  const curve = createUvCurve(location.forecast.hours);
  const dayCurve = sliceCurveByDate(curve, getLocalDateAt(curve, nowMs));
  const range = dayCurve && getLoggableRange(dayCurve, nowMs);
  if (!range) {
    return (
      <ScreenFrame header={header}>
        <StateMessage
          icon="moon-outline"
          title="No sun yet today"
          message={`There has been no UV in ${getCityName(location.label)} today, so there is nothing to log.`}
          action={{ label: 'Got it', onPress: goBack }}
        />
        <ChangeLocationButton locationState={locationState} />
      </ScreenFrame>
    );
  }
  return (
    <ExposureForm
      header={header}
      locationLabel={location.label}
      dayCurve={dayCurve}
      range={range}
      span={span}
      onSpanChange={setSpan}
    >
      <StrongerCityNotice location={location} />
      <ChangeLocationButton locationState={locationState} />
    </ExposureForm>
  );
}
