import { MINUTE_MS, SECOND_MS } from '@rehal/domain/time';
import * as Location from 'expo-location';
import { Linking } from 'react-native';

const MAX_POSITION_AGE_MS = 10 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

// expo-location has no timeout, and indoors it can wait indefinitely.
function getCurrentPosition() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    // Accurate to a kilometre, which moves a prayer time by a few seconds.
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Low })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Resolves to `{ lat, lng }`, or to null if permission is denied. Rejects without a position. */
async function requestPosition() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
    (await getCurrentPosition());
  return { lat: coords.latitude, lng: coords.longitude };
}

export const location = { requestPosition, openSettings: () => Linking.openSettings() };
