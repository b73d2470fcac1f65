import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { MIN_TOUCH_SIZE } from '../../constants/metrics';
import { SECOND_MS } from '../../engine/time';
import { useCurrentTime } from '../../state/useCurrentTime';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  sentAtMs: number;
  isBusy: boolean;
  onPress: () => void;
}

export function ResendButton({ sentAtMs, isBusy, onPress }: ResendButtonProps) {
  const elapsedMs = Math.max(0, useCurrentTime(SECOND_MS) - sentAtMs);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(elapsedMs / SECOND_MS);
  if (remainingSeconds <= 0) {
    return (
      <ActionButton variant="link" label="Send a new code" isBusy={isBusy} onPress={onPress} />
    );
  }
  return (
    <FlexColumn justify="center" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <AppText color="secondaryText" align="center" style={{ fontVariant: ['tabular-nums'] }}>
        Send a new code in {remainingSeconds} s
      </AppText>
    </FlexColumn>
  );
}
