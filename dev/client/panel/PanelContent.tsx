import { useEffect, useReducer, useState } from 'react';
import { ScrollView, StyleSheet, Text } from 'react-native';

import type { DevEnvironment } from '../createDevEnvironment';
import { useDevSettings } from '../devSettings';
import { ClockSection } from './ClockSection';
import { AlertSection, MailSection } from './InboxSections';
import { getPanelActions } from './panelActions';
import { PanelSection, RunActionContext, type PanelAction } from './PanelSection';
import { PANEL_COLORS, panelStyles } from './panelStyles';

const REFRESH_INTERVAL_MS = 500;

export function PanelContent({ environment }: { environment: DevEnvironment }) {
  const settings = useDevSettings();
  const [status, setStatus] = useState<'idle' | 'working' | Error>('idle');

  // The clock, the store and the alerts change without notice.
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const interval = setInterval(rerender, REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  function runAction(run: PanelAction['run']) {
    setStatus('working');
    run().then(() => setStatus('idle'), setStatus);
  }

  return (
    <RunActionContext value={runAction}>
      <Text style={[panelStyles.text, styles.title]}>
        {status === 'working' ? 'Dev panel: working…' : 'Dev panel'}
      </Text>
      {status instanceof Error && <Text style={styles.error}>{status.message}</Text>}
      <ScrollView contentContainerStyle={styles.sections} keyboardShouldPersistTaps="handled">
        <MailSection environment={environment} />
        <ClockSection environment={environment} />
        {Object.entries(getPanelActions(environment, settings)).map(([title, actions]) => (
          <PanelSection key={title} title={title} actions={actions} />
        ))}
        <AlertSection environment={environment} />
      </ScrollView>
    </RunActionContext>
  );
}

const styles = StyleSheet.create({
  title: { fontSize: 17, fontWeight: '600' },
  error: { color: PANEL_COLORS.error },
  sections: { gap: 16, paddingTop: 8, paddingBottom: 48 },
});
