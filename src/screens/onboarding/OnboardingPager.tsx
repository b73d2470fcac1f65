import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { useIsMotionReduced } from '../../components/ui/reducedMotion';
import { useAndroidBackHandler } from '../../components/ui/useAndroidBackHandler';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/metrics';
import { ONBOARDING_PAGES, type OnboardingPageContent } from './onboardingPages';

const LAST_PAGE_INDEX = ONBOARDING_PAGES.length - 1;

/** The height that the header, the text and the buttons need at the default text size. */
const NON_ARTWORK_HEIGHT = 440;

interface OnboardingPagerProps {
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
  onUseLocation: () => void;
  onChooseCity: () => void;
}

export function OnboardingPager(props: OnboardingPagerProps) {
  const { pageIndex, onPageChange, onUseLocation, onChooseCity } = props;
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const pagerRef = useRef<ScrollView>(null);
  const isLastPage = pageIndex === LAST_PAGE_INDEX;

  function showPage(index: number) {
    onPageChange(index);
    pagerRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced });
  }

  useAndroidBackHandler(pageIndex > 0 ? () => showPage(pageIndex - 1) : null);

  return (
    <View style={[styles.fill, { backgroundColor: colors.page, paddingTop: insets.top }]}>
      <FlexRow style={styles.header}>
        <FlexRow
          fill
          gap="tiny"
          accessible
          role="img"
          accessibilityLabel={`Step ${pageIndex + 1} of ${ONBOARDING_PAGES.length}`}
        >
          {ONBOARDING_PAGES.map(({ headline }, index) => (
            <View
              key={headline}
              style={[
                styles.step,
                { backgroundColor: index <= pageIndex ? colors.accent : colors.border },
              ]}
            />
          ))}
        </FlexRow>
        {!isLastPage && (
          <ActionButton variant="link" label="Skip" onPress={() => showPage(LAST_PAGE_INDEX)} />
        )}
      </FlexRow>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        // The pager mounts again, on its last page, after the city search.
        onContentSizeChange={() =>
          pagerRef.current?.scrollTo({ x: pageIndex * width, animated: false })
        }
        onMomentumScrollEnd={({ nativeEvent }) =>
          onPageChange(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {ONBOARDING_PAGES.map((page, index) => (
          <OnboardingPage key={page.headline} {...page} isCurrent={index === pageIndex} />
        ))}
      </ScrollView>
      <FlexColumn
        gap="tiny"
        style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.item) }]}
      >
        {isLastPage ? (
          <>
            <ActionButton icon="navigate" label="Use my location" onPress={onUseLocation} />
            <ActionButton variant="link" label="Choose a city instead" onPress={onChooseCity} />
          </>
        ) : (
          <ActionButton label="Continue" onPress={() => showPage(pageIndex + 1)} />
        )}
      </FlexColumn>
    </View>
  );
}

function OnboardingPage({
  Artwork,
  overline,
  headline,
  body,
  isCurrent,
}: OnboardingPageContent & { isCurrent: boolean }) {
  const { width, height, fontScale } = useWindowDimensions();
  const artworkSize = Math.max(
    140,
    Math.min(width - 2 * SPACING.gutter, height - NON_ARTWORK_HEIGHT * fontScale),
  );
  return (
    <ScrollView style={{ width }} contentContainerStyle={styles.pageContent}>
      <View aria-hidden={!isCurrent} style={styles.page}>
        <View style={styles.artwork}>
          <Artwork size={artworkSize} />
        </View>
        <AppText variant="overline" color="accent">
          {overline}
        </AppText>
        <AppText role="heading" variant="display">
          {headline}
        </AppText>
        <AppText color="secondaryText">{body}</AppText>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.gutter },
  step: { width: 36, height: 4, borderRadius: 2 },
  pageContent: { flexGrow: 1 },
  page: {
    flexGrow: 1,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.item,
    gap: SPACING.small,
  },
  artwork: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.item },
});
