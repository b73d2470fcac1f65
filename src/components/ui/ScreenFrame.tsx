import { LinearGradient } from 'expo-linear-gradient';
import { useScrollToTop } from 'expo-router';
import { type ReactNode, useRef, useState } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/metrics';
import { StatusBarBackdrop } from './StatusBarBackdrop';
import { useKeyboardOffset } from './useKeyboardOffset';
import { useThemeTokens } from './useThemeTokens';

interface ScreenFrameProps {
  /** A fixed `ScreenHeader`, for a screen outside the tabs. */
  header?: ReactNode;
  /** A `HeroHeader` that scrolls with the content, for a tab. */
  hero?: ReactNode;
  /** The main action, kept within thumb reach and above the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

/** Safe areas, scrolling, keyboard avoidance and the 12-point gap between a screen's blocks. */
export function ScreenFrame({ header, hero, footer, onRefresh, children }: ScreenFrameProps) {
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const { keyboardOffset, measureFrame } = useKeyboardOffset(hero === undefined);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  // The tab bar covers the bottom inset of a screen with a hero.
  const bottomInset = hero ? 0 : insets.bottom;

  const refreshControl = onRefresh && (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.text}
      progressViewOffset={insets.top}
      style={styles.refreshControl}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );

  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]} onLayout={measureFrame}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.fill}
      >
        {header}
        <ScrollView
          ref={scrollRef}
          testID="screen-scroll"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
          refreshControl={refreshControl}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SPACING.item)}
        >
          {hero}
          <View
            style={[
              styles.content,
              {
                paddingTop: hero ? SPACING.gutter : SPACING.small,
                paddingBottom: SPACING.section + (footer ? 0 : bottomInset),
              },
            ]}
          >
            {children}
          </View>
        </ScrollView>
        {footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, SPACING.item) }]}>
            <LinearGradient colors={[`${colors.page}00`, colors.page]} style={styles.footerFade} />
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      {!header && <StatusBarBackdrop isVisible={isScrolled} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  refreshControl: { zIndex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.gutter, gap: SPACING.item },
  footerFade: {
    position: 'absolute',
    top: -SPACING.medium,
    left: 0,
    right: 0,
    height: SPACING.medium,
    pointerEvents: 'none',
  },
  footer: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.item, gap: SPACING.small },
});
