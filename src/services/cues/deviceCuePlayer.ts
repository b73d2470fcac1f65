import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import silenceAsset from '../../../assets/silence.wav';
import type { CuePlayer, HapticKind } from './CuePlayer';

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  press: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  // The longest and strongest system pattern, to be felt through a towel.
  stageChange: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/**
 * expo-speech neither takes Android's audio focus nor ends iOS's audio session, but an expo-audio
 * player does both. Silence therefore plays, and ducks other audio, for as long as speech lasts.
 */
export function createDeviceCuePlayer(): CuePlayer {
  const utterances = new Set<symbol>();
  let silencePlayer: AudioPlayer | undefined;

  /** A refused audio session, as during a call, leaves speech without ducking. */
  async function updateDucking() {
    try {
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
      const player = (silencePlayer ??= createAudioPlayer(silenceAsset));
      player.loop = true;
      if (utterances.size > 0) player.play();
      else player.pause();
    } catch (error) {
      console.warn('audio ducking failed', error);
    }
  }

  async function speakText(text: string) {
    const utterance = Symbol(text);
    const endUtterance = () => {
      if (utterances.delete(utterance)) void updateDucking();
    };
    utterances.add(utterance);
    await updateDucking();
    if (!utterances.has(utterance)) return;
    Speech.speak(text, {
      language: 'en',
      onDone: endUtterance,
      onStopped: endUtterance,
      onError: endUtterance,
    });
  }

  return {
    // A phone without a vibrator rejects.
    playHaptic: (kind) => void HAPTICS[kind]().catch(() => undefined),
    speakText: (text) => void speakText(text),
    stopSpeech() {
      if (utterances.size === 0) return;
      utterances.clear();
      void Speech.stop().then(updateDucking);
    },
  };
}
