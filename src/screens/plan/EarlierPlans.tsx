import { useRouter } from 'expo-router';
import { useState } from 'react';

import { getCityName } from '../../components/format/quantityFormat';
import { formatPlanPeriod } from '../../components/plan/planText';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { IconButton } from '../../components/ui/IconButton';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionBlock } from '../../components/ui/SectionBlock';
import type { Plan } from '../../schemas/plan';
import { useRecords } from '../../state/records/useRecords';

const PAGE_SIZE = 5;

/** Every plan but the one shown above it, newest first, a page at a time. */
export function EarlierPlans({ excludedPlanId }: { excludedPlanId?: string }) {
  const plans = useRecords('plan')
    .filter(({ id }) => id !== excludedPlanId)
    .reverse();
  const [requestedPageIndex, setPageIndex] = useState(0);
  if (plans.length === 0) return null;

  const pageCount = Math.ceil(plans.length / PAGE_SIZE);
  const pageIndex = Math.min(requestedPageIndex, pageCount - 1);
  return (
    <SectionBlock title="Earlier plans">
      <ListGroup>
        {plans.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE).map((plan) => (
          <EarlierPlanRow key={plan.id} plan={plan} />
        ))}
      </ListGroup>
      {pageCount > 1 && (
        <FlexRow justify="space-between">
          <IconButton
            icon="chevron-back"
            accessibilityLabel="Newer plans"
            disabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <AppText variant="caption" color="secondaryText" aria-live="polite">
            Page {pageIndex + 1} of {pageCount}
          </AppText>
          <IconButton
            icon="chevron-forward"
            accessibilityLabel="Older plans"
            disabled={pageIndex === pageCount - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </FlexRow>
      )}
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
