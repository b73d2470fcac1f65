import { useMutation } from '@tanstack/react-query';

import { describeError } from '../../../components/describeError';
import { ActionButton } from '../../../components/ui/ActionButton';
import { NoticeBanner } from '../../../components/ui/NoticeBanner';
import { StateMessage } from '../../../components/ui/StateMessage';
import { useAppState } from '../../../state/AppStateContext';
import { reportBurn } from '../../../state/checkIn/reportBurn';
import { StartFrame } from './StartFrame';

export function RednessQuestion({ date, onHealed }: { date: string; onHealed: () => void }) {
  const appState = useAppState();
  const report = useMutation({ mutationFn: () => reportBurn(appState, date) });
  return (
    <StartFrame
      footer={
        <>
          {report.error && <NoticeBanner tone="danger" message={describeError(report.error)} />}
          <ActionButton
            label="Yes, still red or sore"
            isBusy={report.isPending}
            onPress={() => report.mutate()}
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
