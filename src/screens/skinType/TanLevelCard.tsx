import { ScaleSlider } from '../../components/skin/ScaleSlider';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { SurfaceCard } from '../../components/ui/SurfaceCard';

interface TanLevelCardProps {
  tanLevel: number;
  onChange: (tanLevel: number) => void;
}

export function TanLevelCard({ tanLevel, onChange }: TanLevelCardProps) {
  const valueText = `${tanLevel} of 10`;
  return (
    <SurfaceCard>
      <FlexRow wrap justify="space-between" gap="tiny">
        <AppText variant="bodyStrong">Your shade now</AppText>
        <AppText variant="heading">{valueText}</AppText>
      </FlexRow>
      <ScaleSlider
        accessibilityLabel="Current tan level"
        valueText={valueText}
        value={tanLevel}
        range={[0, 10]}
        endLabels={['Lightest', 'Deepest']}
        onChange={onChange}
      />
      <AppText variant="caption" color="secondaryText">
        Optional. It’s where a plan starts from, and never lengthens a session.
      </AppText>
    </SurfaceCard>
  );
}
