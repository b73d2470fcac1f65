import { createStore } from 'zustand/vanilla';

import type { SessionAlert } from '../../engine/session/sessionAlerts';
import type { ActiveSession } from '../../schemas/activeSession';
import type { AppState } from '../createAppState';
import { getSettings } from '../settings/getSettings';
import { getCueText, getStartCueText } from './alertText';

/** Voice and haptics. `store` holds the latest cue, for the app to show as well. */
export function createCueOutput({ services: { cuePlayer }, records }: AppState) {
  const store = createStore<{ text: string | null }>(() => ({ text: null }));

  function speakText(text: string) {
    if (getSettings(records).voiceOn) cuePlayer.speakText(text);
  }

  return {
    store,
    playStartCue({ spf }: ActiveSession) {
      cuePlayer.playHaptic('success');
      speakText(getStartCueText(spf));
    },
    /** If the clock jumped past several cues, only the latest instruction still holds. */
    playCues(cues: readonly SessionAlert[]) {
      const stageCue = cues.filter(({ kind }) => kind !== 'reapply').at(-1);
      const reapplyCue = cues.find(({ kind }) => kind === 'reapply');
      const kinds = [stageCue, reapplyCue].flatMap((cue) => cue?.kind ?? []);
      if (kinds.length === 0) return;
      const text = kinds.map(getCueText).join(' ');
      cuePlayer.playHaptic(kinds[0] === 'flipWarning' ? 'warning' : 'stageChange');
      speakText(text);
      store.setState({ text });
    },
  };
}
