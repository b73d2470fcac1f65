import { useState } from 'react';

import { getCityName } from '../../components/format/quantityFormat';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { useGoBack } from '../../components/ui/useGoBack';
import { type ExposureSpan, getLoggableRange } from '../../engine/dose/loggableRange';
import { MINUTE_MS } from '../../engine/time';
import { createUvCurve, getLocalDateAt, sliceCurveByDate } from '../../engine/uvCurve';
import { useSessionPlace } from '../../state/session/useSessionPlace';
import { useCurrentTime } from '../../state/useCurrentTime';
import { ChangePlaceButton } from '../session/place/ChangePlaceButton';
import { PlacePrompt } from '../session/place/PlacePrompt';
import { StrongerPlaceNotice } from '../session/place/StrongerPlaceNotice';
import { ExposureForm } from './ExposureForm';

/** Clamped to the day, this is the latest half hour of sun. */
const INITIAL_SPAN: ExposureSpan = { startMs: Infinity, durationMinutes: 30 };

export function LogExposureScreen() {
  const goBack = useGoBack();
  const nowMs = useCurrentTime(MINUTE_MS);
  const placeState = useSessionPlace(nowMs);
  const [span, setSpan] = useState(INITIAL_SPAN);
  const header = <ScreenHeader kind="sheet" title="Log sun time" />;
  const { place } = placeState;

  if (placeState.isLoading || place.status !== 'resolved') {
    return (
      <ScreenFrame header={header}>
        <PlacePrompt placeState={placeState} />
      </ScreenFrame>
    );
  }

  const curve = createUvCurve(place.forecast.hours);
  const dayCurve = sliceCurveByDate(curve, getLocalDateAt(curve, nowMs));
  const range = dayCurve && getLoggableRange(dayCurve, nowMs);
  if (!range) {
    return (
      <ScreenFrame header={header}>
        <StateMessage
          icon="moon-outline"
          title="No sun yet today"
          message={`There has been no UV in ${getCityName(place.label)} today, so there is nothing to log.`}
          action={{ label: 'Got it', onPress: goBack }}
        />
        <ChangePlaceButton placeState={placeState} />
      </ScreenFrame>
    );
  }
  return (
    <ExposureForm
      header={header}
      placeLabel={place.label}
      dayCurve={dayCurve}
      range={range}
      span={span}
      onSpanChange={setSpan}
    >
      <StrongerPlaceNotice place={place} />
      <ChangePlaceButton placeState={placeState} />
    </ExposureForm>
  );
}
