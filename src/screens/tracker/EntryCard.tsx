import type { ReactNode } from 'react';

import type { IconName } from '../../components/ui/IconGlyph';
import { ListRow } from '../../components/ui/ListRow';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import type { Tone } from '../../components/ui/tones';
import { SPACING } from '../../constants/metrics';

interface EntryCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  deleteButton?: ReactNode;
  children?: ReactNode;
}

/** One entry of the selected day. */
export function EntryCard({ deleteButton, children, ...rowProps }: EntryCardProps) {
  return (
    <SurfaceCard
      style={{
        gap: SPACING.small,
        paddingHorizontal: SPACING.medium,
        paddingTop: SPACING.tiny,
        paddingBottom: children ? SPACING.medium : SPACING.tiny,
      }}
    >
      <ListRow {...rowProps} trailing={deleteButton} />
      {children}
    </SurfaceCard>
  );
}
