import { useState } from 'react';

import { EntitlementGate } from '../../components/access/EntitlementGate';
import { useSessionView } from '../../state/session/useSessionRunner';
import { RunningSession } from './running/RunningSession';
import { SessionStart } from './start/SessionStart';
import { SessionSummary } from './summary/SessionSummary';

/** Only a start needs a subscription: a running session and its summary always open. */
export function SessionScreen() {
  const view = useSessionView();
  // A summary counts as seen once it is shown, and stays open until the user leaves it.
  const [openSessionId, setOpenSessionId] = useState<string | null>(null);
  if (view && !view.isSummarySeen && openSessionId !== view.session.id) {
    setOpenSessionId(view.session.id);
  }

  if (view?.endReason === null) return <RunningSession view={view} />;
  if (view?.endReason && (!view.isSummarySeen || openSessionId === view.session.id)) {
    return (
      <SessionSummary
        view={view}
        endReason={view.endReason}
        onStartAnother={() => setOpenSessionId(null)}
      />
    );
  }
  return (
    <EntitlementGate route="/session">
      <SessionStart />
    </EntitlementGate>
  );
}
