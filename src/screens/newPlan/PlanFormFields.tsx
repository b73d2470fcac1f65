import { useRouter } from 'expo-router';

import { SKIN_TYPE_NUMERALS } from '../../components/format/quantityFormat';
import { AppText } from '../../components/ui/AppText';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import type { PlanProfile } from '../../schemas/plan';
import { StartDateField } from './StartDateField';
import { TargetShadeCard } from './TargetShadeCard';
import type { PlanFormState } from './usePlanForm';

const LENGTH_OPTIONS = ([3, 5, 7] as const).map((value) => ({ value, label: `${value} days` }));
const TIME_OF_DAY_OPTIONS = [
  { value: false, label: 'Morning' },
  { value: true, label: 'Afternoon' },
];

interface PlanFormFieldsProps {
  form: PlanFormState;
  profile: PlanProfile;
  minTargetShade: number;
  onChangeDestination: () => void;
}

export function PlanFormFields(props: PlanFormFieldsProps) {
  const { form, profile, minTargetShade, onChangeDestination } = props;
  const { values, setValue } = form;
  const router = useRouter();
  return (
    <>
      <ListGroup>
        <ListRow
          icon="location-outline"
          title={values.destination?.label ?? 'Choose a destination'}
          subtitle={values.destination ? 'Change destination' : 'A city, island or beach'}
          onPress={onChangeDestination}
        />
        <ListRow
          icon="person-outline"
          title={`Skin type ${SKIN_TYPE_NUMERALS[profile.fitzpatrick]}`}
          subtitle="Update with a selfie"
          onPress={() => router.push('/skin-analysis')}
        />
      </ListGroup>
      <StartDateField form={form} />
      <SegmentedControl
        accessibilityLabel="Length"
        options={LENGTH_OPTIONS}
        value={values.days}
        onChange={(days) => setValue('days', days)}
      />
      <SectionBlock title="Target shade">
        <TargetShadeCard
          tanLevel={profile.tanLevel}
          minTargetShade={minTargetShade}
          targetShade={values.targetShade}
          onChange={(targetShade) => setValue('targetShade', targetShade)}
        />
      </SectionBlock>
      <SectionBlock title="Time of day">
        <SegmentedControl
          accessibilityLabel="Time of day"
          options={TIME_OF_DAY_OPTIONS}
          value={values.prefersAfternoon}
          onChange={(prefersAfternoon) => setValue('prefersAfternoon', prefersAfternoon)}
        />
        <AppText variant="caption" color="secondaryText">
          Where midday is too strong, there’s a gentler window on each side of it.
        </AppText>
      </SectionBlock>
    </>
  );
}
