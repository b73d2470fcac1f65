import { type ReactNode, useState } from 'react';

import { SPACING } from '../../constants/metrics';
import { describeError } from '../describeError';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { FlexColumn } from './Flex';
import { NoticeBanner } from './NoticeBanner';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The sheet is dismissed when this resolves and shows the error when it rejects. */
  onConfirm: () => Promise<unknown> | undefined;
  onDismiss: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onDismiss,
  children,
}: ConfirmSheetProps) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runConfirmedAction() {
    setIsBusy(true);
    try {
      await onConfirm();
      onDismiss();
    } catch (error) {
      setErrorMessage(describeError(error));
      setIsBusy(false);
    }
  }

  return (
    <BottomSheet title={title} onDismiss={onDismiss}>
      <AppText color="secondaryText">{message}</AppText>
      {children}
      {errorMessage !== null && <NoticeBanner tone="danger" message={errorMessage} />}
      <FlexColumn gap="small" style={{ marginTop: SPACING.small }}>
        <ActionButton
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isBusy={isBusy}
          onPress={() => void runConfirmedAction()}
        />
        <ActionButton label={cancelLabel} variant="secondary" onPress={onDismiss} />
      </FlexColumn>
    </BottomSheet>
  );
}
