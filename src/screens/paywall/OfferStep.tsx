import type { UseQueryResult } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';

import { SunriseBanner } from '../../components/SunriseBanner';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonBlock } from '../../components/ui/SkeletonBlock';
import type { ProductId } from '../../schemas/billing';
import type { Offering } from '../../services/billing/Billing';
import { useEntitlement } from '../../state/entitlement/useEntitlement';
import { useIsOnline } from '../../state/useIsOnline';
import { LegalLinks } from '../about/LegalLinks';
import { BenefitList } from './BenefitList';
import { OfferingPicker } from './OfferingPicker';
import { describeRenewal, getPurchaseLabel } from './offeringText';
import { OutcomeNotice } from './OutcomeNotice';
import type { PurchaseFlow } from './usePurchaseFlow';

/** In a shorter window the prices come before the benefits, so that they need no scrolling. */
const MIN_FULL_LAYOUT_HEIGHT = 760;

const OFFLINE_NOTICE = {
  icon: 'cloud-offline-outline',
  title: 'You’re offline',
  message: 'Subscribing needs connection. Prices load when you’re back online.',
} as const;

const UNAVAILABLE_NOTICE = {
  icon: 'storefront-outline',
  title: 'The store is unavailable',
  message: 'Prices couldn’t be loaded. Check that you’re signed in to the store on this phone.',
} as const;

interface OfferStepProps {
  flow: PurchaseFlow;
  offeringsQuery: UseQueryResult<Offering[]>;
  preferredId: ProductId;
  onSelect: (productId: ProductId) => void;
}

export function OfferStep({ flow, offeringsQuery, preferredId, onSelect }: OfferStepProps) {
  const { request, isPending, startRequest } = flow;
  const isOnline = useIsOnline();
  const { entitlement } = useEntitlement();
  const { height, fontScale } = useWindowDimensions();
  const { data: offerings = [], isFetching, refetch } = offeringsQuery;
  const offering = offerings.find(({ productId }) => productId === preferredId) ?? offerings[0];

  function renderOfferings() {
    if (!isOnline) return <NoticeBanner tone="warning" {...OFFLINE_NOTICE} />;
    if (offering) {
      return (
        <OfferingPicker offerings={offerings} selectedId={offering.productId} onSelect={onSelect} />
      );
    }
    if (!isFetching) return <NoticeBanner tone="warning" {...UNAVAILABLE_NOTICE} />;
    return (
      <FlexColumn accessible role="progressbar" accessibilityLabel="Loading prices" gap="small">
        <SkeletonBlock height={72} />
        <SkeletonBlock height={72} />
      </FlexColumn>
    );
  }

  const retryLabel = isFetching ? 'Loading prices' : 'Try again';
  const footer = (
    <>
      <OutcomeNotice {...flow} />
      {offering && isOnline ? (
        <>
          <ActionButton
            label={getPurchaseLabel(offering)}
            isBusy={isPending && request?.type === 'purchase'}
            onPress={() => startRequest({ type: 'purchase', productId: offering.productId })}
          />
          <AppText
            variant="caption"
            color="secondaryText"
            align="center"
            maxFontSizeMultiplier={1.3}
          >
            {describeRenewal(offering)}
          </AppText>
        </>
      ) : (
        <ActionButton
          label={isOnline ? retryLabel : 'Waiting for connection'}
          isBusy={isFetching}
          disabled={!isOnline}
          onPress={() => void refetch()}
        />
      )}
    </>
  );
  const restoreButton = (
    <ActionButton
      variant="link"
      label="Restore"
      isBusy={isPending && request?.type === 'restore'}
      onPress={() => startRequest({ type: 'restore' })}
    />
  );
  const endedPeriod = entitlement?.isTrial ? 'free trial' : 'subscription';
  const hasRoomForBenefits = height / fontScale >= MIN_FULL_LAYOUT_HEIGHT;

  return (
    <ScreenFrame header={<ScreenHeader kind="sheet" accessory={restoreButton} />} footer={footer}>
      <SunriseBanner
        isFlexible
        overline={entitlement ? `Your ${endedPeriod} ended` : 'Sunpace subscription'}
        title={entitlement ? 'Pick up where you left off' : 'A plan made for your skin'}
      />
      {hasRoomForBenefits && <BenefitList />}
      {renderOfferings()}
      {!hasRoomForBenefits && <BenefitList />}
      <FlexColumn gap="none">
        <AppText variant="caption" color="secondaryText" align="center">
          Live UV and your history always stay free.
        </AppText>
        <LegalLinks />
      </FlexColumn>
    </ScreenFrame>
  );
}
