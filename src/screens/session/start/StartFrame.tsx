import type { ReactNode } from 'react';

import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';

export function StartFrame({ footer, children }: { footer?: ReactNode; children: ReactNode }) {
  return (
    <ScreenFrame header={<ScreenHeader title="Session" />} footer={footer}>
      {children}
    </ScreenFrame>
  );
}
