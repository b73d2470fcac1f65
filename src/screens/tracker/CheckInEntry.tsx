import { formatDate } from '../../components/format/dateFormat';
import { DeleteButton } from '../../components/history/DeleteButton';
import { StoredPhoto } from '../../components/photoCapture/StoredPhoto';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { ProgressBar } from '../../components/ui/ProgressBar';
import type { CheckIn } from '../../schemas/checkIn';
import { useAppState } from '../../state/AppStateContext';
import { deleteCheckIn } from '../../state/history/deleteCheckIn';
import { EntryCard } from './EntryCard';

const SCORES = [
  { field: 'redness', label: 'Redness', maximum: 3, color: 'danger' },
  { field: 'evenness', label: 'Evenness', maximum: 3, color: 'success' },
  { field: 'tanLevel', label: 'Tan level', maximum: 10, color: 'accent' },
] as const;

export function CheckInEntry({ checkIn }: { checkIn: CheckIn }) {
  const appState = useAppState();
  return (
    <EntryCard
      icon="camera"
      title="Check-in"
      subtitle="Scores are estimates"
      deleteButton={
        <DeleteButton
          noun="Check-in"
          qualifier={`of ${formatDate(checkIn.date, 'dayMonth')}`}
          consequences="Its photo is deleted too. Any changes it made to your plan stay."
          onDelete={() => deleteCheckIn(appState, checkIn.id)}
        />
      }
    >
      <FlexRow gap="medium">
        <StoredPhoto
          photoId={checkIn.photoId}
          accessibilityLabel="Check-in photo"
          style={{ width: 88, height: 112 }}
        />
        <FlexColumn fill>
          {SCORES.map(({ field, label, maximum, color }) => (
            <FlexColumn
              key={field}
              accessible
              accessibilityLabel={`${label}: ${checkIn[field]} of ${maximum}`}
              gap="tiny"
            >
              <FlexRow wrap justify="space-between" gap="none">
                <AppText variant="caption" color="secondaryText">
                  {label}
                </AppText>
                <AppText variant="captionStrong">
                  {checkIn[field]} of {maximum}
                </AppText>
              </FlexRow>
              <ProgressBar
                accessibilityLabel={label}
                progress={checkIn[field] / maximum}
                color={color}
                height={5}
              />
            </FlexColumn>
          ))}
        </FlexColumn>
      </FlexRow>
    </EntryCard>
  );
}
