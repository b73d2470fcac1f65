import { StyleSheet } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { PressableSurface } from '../../components/ui/PressableSurface';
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
      <IconGlyph
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'action' : 'controlBorder'}
      />
      <FlexColumn fill gap="none">
        <FlexRow wrap justify="space-between" gap="tiny">
          <FlexRow wrap gap="small" style={styles.name}>
            <AppText variant="bodyStrong">{PRODUCT_NAMES[productId]}</AppText>
            {savingPercent ? <StatusChip tone="success" label={`Save ${savingPercent}%`} /> : null}
          </FlexRow>
          <AppText variant="heading">{priceLabel}</AppText>
        </FlexRow>
        <FlexRow justify="space-between" align="flex-start" gap="small">
          <AppText variant="caption" color="secondaryText">
            {weeklyCost}
          </AppText>
          <AppText variant="caption" color="secondaryText" style={styles.period}>
            {period}
          </AppText>
        </FlexRow>
      </FlexColumn>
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
  name: { flexShrink: 1 },
  period: { flexShrink: 0 },
});
