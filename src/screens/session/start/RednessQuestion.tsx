import { ActionButton } from '../../../components/ui/ActionButton';
import { StateMessage } from '../../../components/ui/StateMessage';
import { BURN_REDNESS } from '../../../engine/checkIn/skinReports';
import { useAppState } from '../../../state/AppStateContext';
import { reportRedness } from '../../../state/checkIn/reportRedness';
import { StartFrame } from './StartFrame';

export function RednessQuestion({ date, onHealed }: { date: string; onHealed: () => void }) {
  const appState = useAppState();
  return (
    <StartFrame
      footer={
        <>
          <ActionButton
            label="Yes, still red or sore"
            onPress={() => reportRedness(appState, date, BURN_REDNESS)}
          />
          <ActionButton variant="secondary" label="No, it has healed" onPress={onHealed} />
        </>
      }
    >
      <StateMessage
        icon="flame-outline"
        title="Is your skin still red?"
        message="This is your first session since a burn. Check your back and shoulders too. If it’s still red, you rest today and tomorrow."
      />
    </StartFrame>
  );
}
