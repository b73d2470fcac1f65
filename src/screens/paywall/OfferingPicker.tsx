import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { RadioMark } from '../../components/ui/RadioMark';
import { StatusChip } from '../../components/ui/StatusChip';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { CARD_SHADOW, RADII, SPACING } from '../../constants/metrics';
import type { ProductId } from '../../schemas/billing';
import type { Offering } from '../../services/billing/Billing';
import { useServices } from '../../state/AppStateContext';
import {
  calculateSavingPercent,
  describeWeeklyCost,
  PERIOD_NAMES,
  PRODUCT_NAMES,
} from './offeringText';

interface OfferingPickerProps {
  offerings: Offering[];
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
}

export function OfferingPicker({ offerings, selectedId, onSelect }: OfferingPickerProps) {
  const yearly = offerings.find(({ productId }) => productId === 'yearly');
  const weekly = offerings.find(({ productId }) => productId === 'weekly');
  return (
    <FlexColumn role="radiogroup" accessibilityLabel="Subscription" gap="small">
      {yearly && (
        <OfferingCard
          offering={yearly}
          savingPercent={weekly && calculateSavingPercent(yearly, weekly)}
          isSelected={selectedId === 'yearly'}
          onSelect={onSelect}
        />
      )}
      {weekly && (
        <OfferingCard offering={weekly} isSelected={selectedId === 'weekly'} onSelect={onSelect} />
      )}
    </FlexColumn>
  );
}

interface OfferingCardProps extends Pick<OfferingPickerProps, 'onSelect'> {
  offering: Offering;
  savingPercent?: number | null;
  isSelected: boolean;
}

function OfferingCard({ offering, savingPercent, isSelected, onSelect }: OfferingCardProps) {
  const { colors } = useThemeTokens();
  const { languageTag } = useServices().system.getLocaleSettings();
  const { productId, priceLabel } = offering;
  const period = `a ${PERIOD_NAMES[productId]}`;
  const weeklyCost = describeWeeklyCost(offering, languageTag);
  return (
    <PressableSurface
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${PRODUCT_NAMES[productId]}, ${priceLabel} ${period}. ${weeklyCost}`}
      onPress={() => onSelect(productId)}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: isSelected ? colors.action : colors.card },
      ]}
    >
      <RadioMark isSelected={isSelected} />
      <FlexRow fill wrap justify="space-between" gap="tiny">
        <FlexColumn gap="none" style={styles.column}>
          <FlexRow wrap gap="small">
            <AppText variant="bodyStrong">{PRODUCT_NAMES[productId]}</AppText>
            {savingPercent ? <StatusChip tone="success" label={`Save ${savingPercent}%`} /> : null}
          </FlexRow>
          <AppText variant="caption" color="secondaryText">
            {weeklyCost}
          </AppText>
        </FlexColumn>
        <FlexColumn gap="none" align="flex-end" style={styles.price}>
          <AppText variant="heading">{priceLabel}</AppText>
          <AppText variant="caption" color="secondaryText">
            {period}
          </AppText>
        </FlexColumn>
      </FlexRow>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small + 2,
    padding: SPACING.item,
    borderWidth: 2,
    borderRadius: RADII.card,
    boxShadow: CARD_SHADOW,
  },
  column: { flexShrink: 1 },
  price: { marginLeft: 'auto' },
});
