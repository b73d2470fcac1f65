import type { CuePlayer, HapticKind } from '../../../src/services/cues/CuePlayer';

export interface FakeCuePlayer extends CuePlayer {
  haptics: HapticKind[];
  spokenTexts: string[];
  stopCount: number;
}

export function createFakeCuePlayer(): FakeCuePlayer {
  const player: FakeCuePlayer = {
    haptics: [],
    spokenTexts: [],
    stopCount: 0,
    playHaptic: (kind) => void player.haptics.push(kind),
    speakText: (text) => void player.spokenTexts.push(text),
    stopSpeech: () => void player.stopCount++,
  };
  return player;
}
