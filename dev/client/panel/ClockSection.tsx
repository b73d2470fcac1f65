import { use, useState } from 'react';
import { TextInput } from 'react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../../../src/engine/time';
import type { DevEnvironment } from '../createDevEnvironment';
import { PanelSection, RunActionContext } from './PanelSection';
import { PANEL_COLORS, panelStyles } from './panelStyles';

const STEPS = { '−1 h': -HOUR_MS, '+5 min': 5 * MINUTE_MS, '+1 h': HOUR_MS, '+1 day': DAY_MS };
const RATES = [0, 1, 10, 60];

export const formatUtcTime = (timeMs: number) => toInstant(timeMs).slice(0, 19).replace('T', ' ');

export function ClockSection({ environment }: { environment: DevEnvironment }) {
  const { clock, controls } = environment;
  const runAction = use(RunActionContext);
  const [timeText, setTimeText] = useState('');

  async function setTypedTime() {
    const instant = `${timeText.trim().replace(' ', 'T')}Z`;
    if (Number.isNaN(Date.parse(instant))) throw new Error('Type a time such as 2027-06-15 09:30');
    await controls.setTime(instant);
  }

  return (
    <PanelSection
      title={`Clock: ${formatUtcTime(clock.getTime())} UTC`}
      actions={[
        ...Object.entries(STEPS).map(([label, durationMs]) => ({
          label,
          run: () => controls.advanceTime(durationMs),
        })),
        { label: 'Real time', run: () => controls.setTime(toInstant(Date.now())) },
        ...RATES.map((rate) => ({
          label: `×${rate}`,
          isSelected: clock.getOrigin().rate === rate,
          run: () => controls.setClockRate(rate),
        })),
      ]}
    >
      <TextInput
        aria-label="Set the time in UTC"
        placeholder="Set to YYYY-MM-DD HH:MM (UTC)"
        placeholderTextColor={PANEL_COLORS.secondaryText}
        returnKeyType="done"
        style={[panelStyles.chip, panelStyles.text]}
        value={timeText}
        onChangeText={setTimeText}
        onSubmitEditing={() => runAction(setTypedTime)}
      />
    </PanelSection>
  );
}
