import { useState } from 'react';

import { useToast } from '../toast/useToast';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

interface DeleteButtonProps {
  /** What is deleted, capitalised, such as "Check-in". */
  noun: string;
  /** Tells the button from others of its kind for a screen reader, such as "at 09:30". */
  qualifier: string;
  /** What the deletion takes with it and what it leaves. */
  consequences: string;
  onDelete: () => Promise<void>;
}

/** Deletes a record after a confirmation. */
export function DeleteButton({ noun, qualifier, consequences, onDelete }: DeleteButtonProps) {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = noun.toLowerCase();

  // The record's row, and the sheet with it, unmounts before the write ends.
  const deleteAndReport = () =>
    onDelete().then(
      () => showToast(`${noun} deleted`),
      () => showToast('The deletion isn’t saved yet. Free up some space on your phone.'),
    );

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="secondaryText"
        background={null}
        accessibilityLabel={`Delete ${name} ${qualifier}`}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Delete this ${name}?`}
          message={`${consequences} This can’t be undone.`}
          confirmLabel={`Delete ${name}`}
          onConfirm={deleteAndReport}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
