import { useToast } from '../../components/toast/useToast';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { useAppState } from '../../state/AppStateContext';
import { ignoreError } from '../../state/createTaskQueue';
import { useEntitlement } from '../../state/entitlement/useEntitlement';

export function DeleteAccountSheet({ onDismiss }: { onDismiss: () => void }) {
  const { account, services } = useAppState();
  const { entitlement } = useEntitlement();
  const showToast = useToast();
  const openStore = () => void services.billing.openSubscriptionManagement().catch(ignoreError);
  return (
    <ConfirmSheet
      isDestructive
      title="Delete your account?"
      message="Your plans, sessions, check-ins and stamps are erased from your account and your signed-in phones, along with your photos. This can’t be undone."
      confirmLabel="Delete everything"
      onConfirm={() => account.deleteAccount().then(() => showToast('Account deleted'))}
      onDismiss={onDismiss}
    >
      <NoticeBanner
        tone="warning"
        icon="card-outline"
        message="A subscription must be cancelled separately in the store, or it keeps renewing."
        action={entitlement ? { label: 'Open the store', onPress: openStore } : undefined}
      />
    </ConfirmSheet>
  );
}
