import { useFormatter } from '../../components/format/useFormatter';
import { DeleteButton } from '../../components/history/DeleteButton';
import { FlexRow } from '../../components/ui/Flex';
import { StatFigure } from '../../components/ui/StatFigure';
import { StatusChip } from '../../components/ui/StatusChip';
import { UvBandChip } from '../../components/UvBandChip';
import type { SessionLog } from '../../schemas/session';
import { useAppState } from '../../state/AppStateContext';
import { deleteSessionLog } from '../../state/history/deleteSessionLog';
import { EntryCard } from './EntryCard';
import { formatSideDuration } from './historyText';

function describeOutcome({ completed, isDone }: SessionLog): string {
  if (completed) return 'Completed';
  return isDone ? 'Stopped, counts as done' : 'Stopped early';
}

export function SessionEntry({ log, isToday }: { log: SessionLog; isToday: boolean }) {
  const appState = useAppState();
  const startTime = useFormatter().formatTime(Date.parse(log.startedAt), log.utcOffsetMinutes);
  return (
    <EntryCard
      icon={log.completed ? 'checkmark' : 'stop'}
      tone={log.completed ? 'success' : 'neutral'}
      title={`Session at ${startTime}`}
      subtitle={describeOutcome(log)}
      deleteButton={
        <DeleteButton
          noun="Session"
          qualifier={`at ${startTime}`}
          consequences={
            isToday
              ? 'It leaves your history, but still counts toward today’s limit: your skin has had that sun.'
              : 'Its minutes leave your totals and your streak. Your stamps stay.'
          }
          onDelete={() => deleteSessionLog(appState, log.id)}
        />
      }
    >
      <FlexRow wrap>
        <StatFigure label="Front" value={formatSideDuration(log.frontSec)} />
        <StatFigure label="Back" value={formatSideDuration(log.backSec)} />
      </FlexRow>
      <FlexRow wrap gap="small">
        <UvBandChip uv={log.uvAtStart} />
        {log.spfApplied ? (
          <StatusChip tone="success" icon="shield-checkmark" label="SPF applied" />
        ) : (
          <StatusChip tone="warning" icon="shield-outline" label="No SPF" />
        )}
        {log.reapplyCount > 0 && <StatusChip label={`Reapplied ${log.reapplyCount}×`} />}
      </FlexRow>
    </EntryCard>
  );
}
