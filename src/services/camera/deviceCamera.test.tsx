import { render } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import { createRef } from 'react';

import type { CameraHandle } from './Camera';
import { deviceCamera } from './deviceCamera';

const mockDeletedUris: string[] = [];

jest.mock('expo-camera', () => ({
  Camera: {},
  CameraView: ({ ref }) => {
    ref.current = { takePictureAsync: async () => ({ uri: 'original.jpg' }) };
    return null;
  },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri: string) {
    return { delete: () => mockDeletedUris.push(uri) };
  },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockPhoto(width: number, height: number) {
  const saveAsync = jest.fn(async () => ({ uri: 'resized.jpg' }));
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { resize: context.resize, saveAsync };
}

function capturePhoto() {
  const ref = createRef<CameraHandle>();
  render(<deviceCamera.Preview ref={ref} onReady={jest.fn()} onError={jest.fn()} />);
  return ref.current!.capturePhoto();
}

beforeEach(() => mockDeletedUris.splice(0));

describe('capturePhoto', () => {
  it.each([
    [3024, 4032, [[{ height: 1280 }]]],
    [4032, 3024, [[{ width: 1280 }]]],
    [720, 1280, []],
  ])('limits the long edge of a %i×%i photo to 1280 px', async (width, height, expectedCalls) => {
    const { resize } = mockPhoto(width, height);

    await capturePhoto();

    expect(resize.mock.calls).toEqual(expectedCalls);
  });

  it('returns the resized file and deletes the original', async () => {
    mockPhoto(3024, 4032);

    expect(await capturePhoto()).toBe('resized.jpg');
    expect(mockDeletedUris).toEqual(['original.jpg']);
  });

  it('deletes the original when resizing fails', async () => {
    mockPhoto(3024, 4032).saveAsync.mockRejectedValue(new Error('disk is full'));

    await expect(capturePhoto()).rejects.toThrow('disk is full');
    expect(mockDeletedUris).toEqual(['original.jpg']);
  });
});
