import { AppText } from './AppText';
import { FlexColumn, FlexRow } from './Flex';
import type { IconName } from './IconGlyph';
import { IconTile } from './IconTile';

export interface ListPoint {
  icon: IconName;
  title: string;
  detail: string;
}

/** Short tips, notices or benefits, each with an icon. */
export function PointList({ points }: { points: readonly ListPoint[] }) {
  return (
    <FlexColumn gap="medium">
      {points.map(({ icon, title, detail }) => (
        <FlexRow key={title} accessible align="flex-start">
          <IconTile name={icon} />
          <FlexColumn fill gap="none">
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {detail}
            </AppText>
          </FlexColumn>
        </FlexRow>
      ))}
    </FlexColumn>
  );
}
