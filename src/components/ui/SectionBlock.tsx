import type { ReactNode } from 'react';

import { SPACING } from '../../constants/metrics';
import { AppText } from './AppText';
import { FlexColumn, FlexRow } from './Flex';

interface SectionBlockProps {
  title: string;
  /** A short note or a link beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A serif heading over its cards. Its margin completes the section gap of a `ScreenFrame`. */
export function SectionBlock({ title, accessory, children }: SectionBlockProps) {
  return (
    <FlexColumn style={{ marginTop: SPACING.section - SPACING.item }}>
      <FlexRow wrap justify="space-between" gap="tiny">
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {accessory}
      </FlexRow>
      {children}
    </FlexColumn>
  );
}
