import * as Location from 'expo-location';

import { deviceLocation } from './deviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
}));

const POSITION = { coords: { latitude: 51.5, longitude: -0.12 } };

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

describe('deviceLocation.getCoordinates', () => {
  it('uses a recent position without asking for a new one', async () => {
    jest.mocked(Location.getLastKnownPositionAsync).mockResolvedValueOnce(POSITION);

    expect(await deviceLocation.getCoordinates()).toEqual({ lat: 51.5, lon: -0.12 });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('otherwise asks for a position of low accuracy', async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValueOnce(POSITION);

    expect(await deviceLocation.getCoordinates()).toEqual({ lat: 51.5, lon: -0.12 });
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy: Location.Accuracy.Low,
    });
  });

  it('rejects when no position arrives within 10 s', async () => {
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValueOnce(new Promise(() => {}));

    const rejection = expect(deviceLocation.getCoordinates()).rejects.toThrow('no position within');
    await jest.advanceTimersByTimeAsync(10_000);

    await rejection;
  });
});
