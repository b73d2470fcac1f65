import { File, Paths } from 'expo-file-system';
import { encode } from 'jpeg-js';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { resizePhoto } from '../camera/resizePhoto';
import { createDeviceFaceDetector } from './deviceFaceDetector';

jest.mock('@mediapipe/face_detection/face_detection_short_range.tflite', () => 1);
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///a.tflite' }) }) },
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('../camera/resizePhoto');

const WHITE_JPEG = encode({ width: 96, height: 128, data: Buffer.alloc(96 * 128 * 4, 255) }).data;
const thumbnail = new File(Paths.cache, 'thumbnail.jpg');
const runModel = jest.fn();

function mockOutputs(logit: number) {
  const boxes = new Float32Array(896 * 16).fill(50);
  runModel.mockResolvedValue([boxes.buffer, new Float32Array(896).fill(logit).buffer]);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(loadTensorflowModel).mockResolvedValue({ run: runModel });
  jest.mocked(resizePhoto).mockImplementation(async () => {
    thumbnail.write(new Uint8Array(WHITE_JPEG));
    return thumbnail.uri;
  });
  mockOutputs(3);
});

describe('containsFace', () => {
  it.each([
    [3, true],
    [-3, false],
  ])('with a highest logit of %i resolves to %s', async (logit, expected) => {
    mockOutputs(logit);

    expect(await createDeviceFaceDetector().containsFace('photo.jpg')).toBe(expected);
  });

  it('passes the decoded thumbnail as an ArrayBuffer of 128 × 128 × 3 floats', async () => {
    await createDeviceFaceDetector().containsFace('photo.jpg');

    const input = new Float32Array(runModel.mock.calls[0][0][0]);
    expect([input.length, input[0], input[64 * 3]]).toEqual([128 * 128 * 3, -1, 1]);
  });

  it('loads the model once, from a local file', async () => {
    const detector = createDeviceFaceDetector();

    await detector.containsFace('first.jpg');
    await detector.containsFace('second.jpg');

    expect(jest.mocked(loadTensorflowModel).mock.calls).toEqual([
      [{ url: 'file:///a.tflite' }, []],
    ]);
  });

  it('deletes the thumbnail', async () => {
    await createDeviceFaceDetector().containsFace('photo.jpg');

    expect(thumbnail.exists).toBe(false);
  });
});
