import { View } from 'react-native';

import { HeroHeader, HeroTitle } from '../../components/ui/HeroHeader';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { SPACING } from '../../constants/metrics';
import { useAccount } from '../../state/account/useAccount';
import { AboutSection } from './AboutSection';
import { AccountActions } from './AccountActions';
import { AccountSection } from './AccountSection';
import { AlertsSection } from './AlertsSection';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
import { ProfileSection } from './ProfileSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen() {
  const { user } = useAccount();
  return (
    <ScreenFrame
      hero={
        <HeroHeader>
          <HeroTitle overline="Sunpace, your way" title="Settings" />
        </HeroHeader>
      }
    >
      <View style={{ marginTop: -SPACING.item }}>
        <AccountSection />
      </View>
      <SubscriptionSection />
      <ProfileSection />
      <AlertsSection />
      <DisplaySection />
      <DataSection />
      <AboutSection />
      {user && <AccountActions />}
    </ScreenFrame>
  );
}
