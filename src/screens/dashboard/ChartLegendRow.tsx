import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { SPACING } from '../../constants/metrics';

interface ChartLegendRowProps {
  color: string;
  isDashed?: boolean;
  label: string;
  values: string[];
}

export function ChartLegendRow({ color, isDashed = false, label, values }: ChartLegendRowProps) {
  const swatchStyle = isDashed
    ? ({ borderWidth: 1.5, borderStyle: 'dashed', borderColor: color } as const)
    : { backgroundColor: color, opacity: 0.6 };
  return (
    <FlexRow accessible wrap align="flex-start" justify="space-between" gap="tiny">
      <FlexRow gap="small" style={{ paddingRight: SPACING.small }}>
        <View style={[{ width: 12, height: 12, borderRadius: 4 }, swatchStyle]} />
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
      </FlexRow>
      <FlexColumn gap="none" style={{ flexGrow: 1, flexShrink: 1 }}>
        {values.map((value) => (
          <AppText key={value} variant="captionStrong" align="right">
            {value}
          </AppText>
        ))}
      </FlexColumn>
    </FlexRow>
  );
}
