import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '../../components/format/quantityFormat';
import { AppText } from '../../components/ui/AppText';
import { SECOND_MS } from '../../engine/time';
import { useSessionRunner } from '../../state/session/useSessionRunner';

/** Cell widths in em. Fraunces has proportional figures, so each one is centred in its own cell. */
const DIGIT_WIDTH = 0.69;
const COLON_WIDTH = 0.3;
const LINE_HEIGHT = 1.15;
/** A swim can have hours left; longer text shrinks to the width of "00:00". */
const MAX_CHARACTER_COUNT = 5;

/** The only component that renders each second of a session. */
export function CountdownDigits({ fontSize: maxFontSize }: { fontSize: number }) {
  const totalSeconds = useStore(useSessionRunner().store, ({ countdownMs }) =>
    Math.ceil(countdownMs / SECOND_MS),
  );
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  const characters = [...[minutes, seconds].map((part) => `${part}`.padStart(2, '0')).join(':')];
  const fontSize = (maxFontSize * MAX_CHARACTER_COUNT) / characters.length;
  return (
    <View
      accessible
      role="timer"
      accessibilityLabel={`${formatCount(minutes, 'minute')} ${formatCount(seconds, 'second')} left`}
      style={{ flexDirection: 'row' }}
    >
      {characters.map((character, index) => (
        <AppText
          key={index}
          variant="heroNumeral"
          align="center"
          style={{
            flexShrink: 0,
            fontSize,
            letterSpacing: 0,
            lineHeight: Math.round(fontSize * LINE_HEIGHT),
            width: Math.ceil(fontSize * (character === ':' ? COLON_WIDTH : DIGIT_WIDTH)),
          }}
        >
          {character}
        </AppText>
      ))}
    </View>
  );
}
