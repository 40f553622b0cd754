import * as Location from 'expo-location';
import { location } from '../../../src/services/location';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const POSITION = { coords: { latitude: 21.42, longitude: 39.83 } };

beforeEach(() => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  // Without a signal, the native call never settles.
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
});

test('resolves to null when permission is denied', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await location.requestPosition()).toBeNull();
});

test.each(['getLastKnownPositionAsync', 'getCurrentPositionAsync'])(
  'resolves to the position from %s',
  async (functionName) => {
    jest.mocked(Location)[functionName].mockResolvedValue(POSITION);
    expect(await location.requestPosition()).toEqual({ lat: 21.42, lng: 39.83 });
  },
);

test('rejects when no position arrives within the timeout', async () => {
  const assertion = expect(location.requestPosition()).rejects.toThrow('no position within');
  await jest.advanceTimersByTimeAsync(15_000);
  await assertion;
});
