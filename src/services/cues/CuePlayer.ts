export type HapticKind = 'press' | 'selection' | 'success' | 'warning' | 'stageChange';

export interface CuePlayer {
  playHaptic: (kind: HapticKind) => void;
  /** Speaks over ducked music, also with the iOS silent switch on. */
  speakText: (text: string) => void;
  stopSpeech: () => void;
}
