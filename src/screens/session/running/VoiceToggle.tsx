import { IconButton } from '../../../components/ui/IconButton';
import { useAppState } from '../../../state/AppStateContext';
import { ignoreError } from '../../../state/createTaskQueue';
import { updateSettings } from '../../../state/settings/updateSettings';
import { useSettings } from '../../../state/settings/useSettings';

export function VoiceToggle() {
  const appState = useAppState();
  const { voiceOn } = useSettings();

  function toggleVoice() {
    if (voiceOn) appState.services.cuePlayer.stopSpeech();
    // The setting applies at once; the write queue reports and retries a failed write.
    updateSettings(appState, { voiceOn: !voiceOn }).catch(ignoreError);
  }

  return (
    <IconButton
      icon={voiceOn ? 'volume-high-outline' : 'volume-mute-outline'}
      accessibilityLabel={voiceOn ? 'Turn voice off' : 'Turn voice on'}
      onPress={toggleVoice}
    />
  );
}
