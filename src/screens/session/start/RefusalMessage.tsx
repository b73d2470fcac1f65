import { formatRelativeDate } from '../../../components/format/dateFormat';
import { getCityName } from '../../../components/format/quantityFormat';
import { useFormatter } from '../../../components/format/useFormatter';
import type { IconName } from '../../../components/ui/IconGlyph';
import { ListGroup } from '../../../components/ui/ListGroup';
import { ListRow } from '../../../components/ui/ListRow';
import { StateMessage } from '../../../components/ui/StateMessage';
import { findNextModerateTime } from '../../../engine/outlook/currentConditions';
import type { ResolvedLocation } from '../../../engine/session/sessionLocation';
import type { SessionRefusal } from '../../../engine/session/sessionStart';
import { createUvCurve, getLocalDateAt } from '../../../engine/uvCurve';

interface RefusalText {
  icon: IconName;
  title: string;
  message: string;
  /** True if gentler sun is all that it takes. */
  showsNextTime?: boolean;
}

const REFUSAL_TEXTS: Record<SessionRefusal, RefusalText> = {
  night: {
    icon: 'moon-outline',
    title: 'No sun right now',
    message: 'Sessions run in daylight. Come back when the sun is up.',
    showsNextTime: true,
  },
  extremeUv: {
    icon: 'warning-outline',
    title: 'The UV is extreme',
    message: 'At UV 11 or more, skin burns within minutes. Stay in the shade until it eases.',
    showsNextTime: true,
  },
  shadeRequired: {
    icon: 'umbrella-outline',
    title: 'Shade is best for you now',
    message: 'Type I skin burns within minutes at UV 8 or more. Cover up and wait for gentler sun.',
    showsNextTime: true,
  },
  higherUv: {
    icon: 'sunny-outline',
    title: 'The sun is too strong',
    message: 'It would leave under 2 minutes a side. Stay in the shade until it eases.',
    showsNextTime: true,
  },
  burnRestDay: {
    icon: 'flame-outline',
    title: 'Your skin needs rest',
    message:
      'Sessions pause for two days after a burn. Stay in the shade, cool your skin and drink water.',
  },
  dailyLimit: {
    icon: 'hourglass-outline',
    title: 'That’s enough sun for today',
    message:
      'Today’s limit leaves under 2 minutes a side. Keep to the shade and come back tomorrow.',
  },
  noUvData: {
    icon: 'cloud-offline-outline',
    title: 'No UV data yet',
    message: 'Go online once to load the forecast, and keep to the shade until then.',
  },
};

interface RefusalMessageProps {
  refusal: SessionRefusal;
  location: ResolvedLocation;
  nowMs: number;
}

export function RefusalMessage({ refusal, location, nowMs }: RefusalMessageProps) {
  const { formatTimeAt } = useFormatter();
  const { showsNextTime, ...text } = REFUSAL_TEXTS[refusal];
  const curve = createUvCurve(location.forecast.hours);
  const nextTimeMs = showsNextTime ? findNextModerateTime(curve, nowMs, 'clearSkyUv') : null;
  const formatDayAt = (timeMs: number) =>
    formatRelativeDate(getLocalDateAt(curve, timeMs), getLocalDateAt(curve, nowMs));
  return (
    <>
      <StateMessage {...text} />
      {nextTimeMs !== null && (
        <ListGroup>
          <ListRow
            icon="partly-sunny-outline"
            title={`${formatDayAt(nextTimeMs)} at ${formatTimeAt(curve, nextTimeMs)}`}
            subtitle={`Next UV 3–6 in ${getCityName(location.label)}`}
          />
        </ListGroup>
      )}
    </>
  );
}
