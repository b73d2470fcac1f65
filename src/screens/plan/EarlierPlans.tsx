import { useRouter } from 'expo-router';

import { getCityName } from '../../components/format/quantityFormat';
import { formatPlanPeriod } from '../../components/plan/planText';
import { ListRow } from '../../components/ui/ListRow';
import { PagedListGroup } from '../../components/ui/PagedListGroup';
import { SectionBlock } from '../../components/ui/SectionBlock';
import type { Plan } from '../../schemas/plan';
import { useRecords } from '../../state/records/useRecords';

const PAGE_SIZE = 5;

/** Every plan but the one shown above it, newest first, a page at a time. */
export function EarlierPlans({ excludedPlanId }: { excludedPlanId?: string }) {
  const plans = useRecords('plan')
    .filter(({ id }) => id !== excludedPlanId)
    .reverse();
  if (plans.length === 0) return null;

  return (
    <SectionBlock title="Earlier plans">
      <PagedListGroup
        items={plans}
        pageSize={PAGE_SIZE}
        renderRow={(plan) => <EarlierPlanRow key={plan.id} plan={plan} />}
      />
    </SectionBlock>
  );
}

function EarlierPlanRow({ plan }: { plan: Plan }) {
  const router = useRouter();
  const isReplaced = plan.status === 'abandoned';
  return (
    <ListRow
      icon={isReplaced ? 'swap-horizontal' : 'flag-outline'}
      tone={isReplaced ? 'neutral' : 'accent'}
      title={getCityName(plan.destination.label)}
      subtitle={`${formatPlanPeriod(plan, 'dayMonthYear')} · ${isReplaced ? 'Replaced' : 'Finished'}`}
      onPress={() => router.push(`/plans/${plan.id}`)}
    />
  );
}
