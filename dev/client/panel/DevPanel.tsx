import { useState, type ComponentProps } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import type { DevEnvironment } from '../createDevEnvironment';
import { PanelContent } from './PanelContent';
import { PANEL_COLORS } from './panelStyles';

/** iOS presents modal screens above the root view; this overlay stays above them. */
function Overlay({ children }: ComponentProps<typeof FullWindowOverlay>) {
  if (Platform.OS !== 'ios') return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

/** A handle at the right edge that opens the dev controls. */
export function DevPanel({ environment }: { environment: DevEnvironment }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Overlay>
      {isOpen ? (
        <View style={styles.backdrop}>
          <Pressable
            role="button"
            aria-label="Close dev panel"
            style={styles.scrim}
            onPress={() => setIsOpen(false)}
          />
          <View style={styles.drawer}>
            <PanelContent environment={environment} />
          </View>
        </View>
      ) : (
        <Pressable
          role="button"
          aria-label="Open dev panel"
          style={styles.handleTarget}
          onPress={() => setIsOpen(true)}
        >
          <View style={styles.handle} />
        </Pressable>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, flexDirection: 'row' },
  scrim: { flex: 1, backgroundColor: PANEL_COLORS.scrim },
  drawer: {
    width: '84%',
    maxWidth: 380,
    gap: 8,
    paddingTop: 56,
    paddingHorizontal: 16,
    backgroundColor: PANEL_COLORS.background,
  },
  // No wider than the screens' gutter, so that it covers no control.
  handleTarget: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 20,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
  },
  handle: { width: 5, height: 48, borderRadius: 3, backgroundColor: PANEL_COLORS.handle },
});
