import { useMutation } from '@tanstack/react-query';

import { ActionButton } from '../../../components/ui/ActionButton';
import { NoticeBanner } from '../../../components/ui/NoticeBanner';
import type { useAlertAccess } from '../../../state/alerts/useAlertAccess';
import type { SessionRequest } from '../../../state/session/createSessionRunner';
import { useSessionRunner } from '../../../state/session/useSessionRunner';

interface StartButtonProps {
  request: SessionRequest;
  alertAccess: ReturnType<typeof useAlertAccess>;
  /** Called when the limits at the tap refuse a session that the screen still offered. */
  onRefused: () => void;
}

/** A user who refuses notifications stays on this screen, to read what that means. */
export function StartButton({ request, alertAccess, onRefused }: StartButtonProps) {
  const { startSession } = useSessionRunner();
  const start = useMutation({
    async mutationFn() {
      const { wasRefused } = await alertAccess.promptForPermission();
      if (!wasRefused && !startSession(request)) onRefused();
    },
  });
  return (
    <>
      {start.isError && (
        <NoticeBanner tone="danger" message="Sunpace couldn’t set up your alerts. Try again." />
      )}
      <ActionButton
        icon="play"
        label="Start session"
        isBusy={start.isPending}
        onPress={() => start.mutate()}
      />
    </>
  );
}
