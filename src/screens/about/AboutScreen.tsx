import { useLocalSearchParams } from 'expo-router';

import { SunriseBanner } from '../../components/SunriseBanner';
import { AppText } from '../../components/ui/AppText';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SPACING } from '../../constants/metrics';
import { NotFoundScreen } from '../recovery/NotFoundScreen';
import { AboutSectionBlock } from './AboutSectionBlock';
import { CREDITS_PAGE } from './creditsPage';
import { METHOD_PAGE } from './methodPage';
import { PRIVACY_PAGE } from './privacyPage';
import { TERMS_PAGE } from './termsPage';

const PAGES_BY_TOPIC = new Map([
  ['method', METHOD_PAGE],
  ['privacy', PRIVACY_PAGE],
  ['terms', TERMS_PAGE],
  ['credits', CREDITS_PAGE],
]);

export function AboutScreen() {
  const { topic } = useLocalSearchParams<{ topic: string }>();
  const page = PAGES_BY_TOPIC.get(topic);
  if (!page) return <NotFoundScreen />;
  return (
    <ScreenFrame header={<ScreenHeader kind="sheet" title={page.name} />}>
      <SunriseBanner overline="Sunpace" title={page.headline} />
      <AppText variant="bodyStrong" style={{ marginTop: SPACING.small }}>
        {page.summary}
      </AppText>
      {page.sections.map((section) => (
        <AboutSectionBlock key={section.title} {...section} />
      ))}
    </ScreenFrame>
  );
}
