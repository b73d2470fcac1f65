import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Speech from 'expo-speech';

import { waitForEventLoop } from '../../../dev/client/fakes/manualClock';
import { createDeviceCuePlayer } from './deviceCuePlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(async () => {}) }));

let isDucking: boolean;

beforeEach(() => {
  jest.clearAllMocks();
  isDucking = false;
  jest.mocked(createAudioPlayer).mockReturnValue({
    play: () => (isDucking = true),
    pause: () => (isDucking = false),
  });
});

async function speakTexts(...texts: string[]) {
  const cuePlayer = createDeviceCuePlayer();
  texts.forEach(cuePlayer.speakText);
  await waitForEventLoop();
  return cuePlayer;
}

async function finishUtterance(index: number) {
  jest.mocked(Speech.speak).mock.calls[index][1].onDone();
  await waitForEventLoop();
}

describe('speech', () => {
  it('uses an audio mode that ducks music and ignores the silent switch', async () => {
    await speakTexts('Turn over');

    expect(setAudioModeAsync).toHaveBeenCalledWith({
      playsInSilentMode: true,
      interruptionMode: 'duckOthers',
    });
  });

  it('ducks music until the last utterance has ended', async () => {
    await speakTexts('Turn over', 'Ten minutes');

    await finishUtterance(0);
    expect(isDucking).toBe(true);
    await finishUtterance(1);
    expect(isDucking).toBe(false);
  });

  it('restores music when it is stopped', async () => {
    const cuePlayer = await speakTexts('Turn over');

    cuePlayer.stopSpeech();
    await waitForEventLoop();

    expect(Speech.stop).toHaveBeenCalled();
    expect(isDucking).toBe(false);
  });

  it('does not start after it was stopped', async () => {
    const cuePlayer = createDeviceCuePlayer();

    cuePlayer.speakText('Turn over');
    cuePlayer.stopSpeech();
    await waitForEventLoop();

    expect(Speech.speak).not.toHaveBeenCalled();
  });

  it('is spoken even if the audio session is refused', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.mocked(setAudioModeAsync).mockRejectedValueOnce(new Error('a call is in progress'));

    await speakTexts('Turn over');

    expect(Speech.speak).toHaveBeenCalledWith('Turn over', expect.anything());
  });
});
