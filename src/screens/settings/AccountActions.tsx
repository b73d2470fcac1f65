import { useState } from 'react';

import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountActions() {
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <SectionBlock title="Leaving">
      <ListGroup>
        <ListRow icon="log-out-outline" title="Sign out" onPress={() => setOpenSheet('signOut')} />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete account"
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </ListGroup>
      {openSheet === 'signOut' && <SignOutSheet onDismiss={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onDismiss={closeSheet} />}
    </SectionBlock>
  );
}
