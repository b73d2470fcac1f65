import { SKIN_TYPE_NUMERALS } from '../../components/format/quantityFormat';
import { ScaleSlider } from '../../components/skin/ScaleSlider';
import { SkinTypeScale } from '../../components/skin/SkinTypeScale';
import { SKIN_TYPES } from '../../components/skin/skinTypeText';
import { AppText } from '../../components/ui/AppText';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { type Fitzpatrick, fitzpatrickSchema } from '../../schemas/skin';

interface TypeAdjustmentCardProps {
  analyzedType: Fitzpatrick;
  selectedType: Fitzpatrick;
  onChange: (fitzpatrick: Fitzpatrick) => void;
}

function getHint(analyzedType: Fitzpatrick, selectedType: Fitzpatrick): string {
  if (selectedType < analyzedType) {
    return `The photo read type ${SKIN_TYPE_NUMERALS[analyzedType]}. A lighter type is the more careful choice.`;
  }
  return analyzedType === 1
    ? 'This is the most sensitive type. Only slide darker if you know that you tan.'
    : 'A photo can’t tell how you burn. If you burn more easily or have a tan now, slide lighter.';
}

/** The six-swatch scale, and the slider that moves the analysed type by one step either way. */
export function TypeAdjustmentCard({
  analyzedType,
  selectedType,
  onChange,
}: TypeAdjustmentCardProps) {
  const lightestType = fitzpatrickSchema.parse(Math.max(1, analyzedType - 1));
  const darkestType = fitzpatrickSchema.parse(Math.min(SKIN_TYPES.length, analyzedType + 1));

  return (
    <SurfaceCard>
      <SkinTypeScale fitzpatrick={selectedType} />
      <ScaleSlider
        accessibilityLabel="Adjust skin type"
        valueText={`Type ${selectedType}`}
        value={selectedType}
        range={[lightestType, darkestType]}
        endLabels={[
          `Lighter (${SKIN_TYPE_NUMERALS[lightestType]})`,
          `Darker (${SKIN_TYPE_NUMERALS[darkestType]})`,
        ]}
        onChange={(value) => onChange(fitzpatrickSchema.parse(value))}
      />
      {selectedType > analyzedType ? (
        <NoticeBanner
          tone="warning"
          message={`A darker type lengthens your sessions. The photo read type ${SKIN_TYPE_NUMERALS[analyzedType]}, so only choose this if you’re sure.`}
        />
      ) : (
        <AppText variant="caption" color="secondaryText" aria-live="polite">
          {getHint(analyzedType, selectedType)}
        </AppText>
      )}
    </SurfaceCard>
  );
}
