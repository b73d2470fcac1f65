import type { ActiveSession } from '../../schemas/activeSession';
import { useSessionView } from '../session/useSessionRunner';

/** The session that has started and not ended, paused or not. */
export function useRunningSession(): ActiveSession | null {
  const view = useSessionView();
  return view && !view.endReason ? view.session : null;
}
