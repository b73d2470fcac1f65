import { StyleSheet } from 'react-native';

import { useOpenPaidRoute } from '../../components/access/useOpenPaidRoute';
import { ActivePlanCard } from '../../components/plan/ActivePlanCard';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { IconTile } from '../../components/ui/IconTile';
import { SkeletonBlock } from '../../components/ui/SkeletonBlock';
import { PressableCard, SurfaceCard } from '../../components/ui/SurfaceCard';
import { useEntitlement } from '../../state/entitlement/useEntitlement';
import { useActivePlan } from '../../state/plan/useActivePlan';
import { useIsRestoringHistory } from '../../state/sync/useIsRestoringHistory';

const TITLE = 'Plan your tan';
const DESCRIPTION = 'The gentler hours and the right minutes for your skin, day by day.';

export function TodayPlanCard() {
  const activePlan = useActivePlan();
  const { isEntitled } = useEntitlement();
  const openPaidRoute = useOpenPaidRoute();
  const isRestoringHistory = useIsRestoringHistory();
  if (activePlan) return <ActivePlanCard snapshot={activePlan} />;
  if (isRestoringHistory) return <SkeletonBlock height={140} />;

  const invitation = (
    <FlexRow>
      <IconTile name={isEntitled ? 'calendar-outline' : 'lock-closed-outline'} size={44} />
      <FlexColumn fill gap="none">
        <AppText variant="heading">{TITLE}</AppText>
        <AppText variant="caption" color="secondaryText">
          {DESCRIPTION}
        </AppText>
      </FlexColumn>
      {!isEntitled && <IconGlyph name="chevron-forward" size={18} color="secondaryText" />}
    </FlexRow>
  );

  if (!isEntitled) {
    return (
      <PressableCard
        accessibilityLabel={`${TITLE}. ${DESCRIPTION} Needs a subscription`}
        onPress={() => openPaidRoute('/new-plan')}
      >
        {invitation}
      </PressableCard>
    );
  }
  return (
    <SurfaceCard>
      {invitation}
      <FlexRow wrap gap="small">
        <ActionButton
          isCompact
          variant="secondary"
          label="Single session"
          onPress={() => openPaidRoute('/session')}
          style={styles.button}
        />
        <ActionButton
          isCompact
          label="Make a plan"
          onPress={() => openPaidRoute('/new-plan')}
          style={styles.button}
        />
      </FlexRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
