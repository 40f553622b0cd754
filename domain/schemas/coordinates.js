import { MAX_LATITUDE, MAX_LONGITUDE } from '../prayer/locations.js';
import { normalizeNumberText } from '../textInput.js';
import { createNumberField } from './fields.js';
import { object } from './yup.js';

/** Also accepts the form that maps print, such as "0.12° W". */
function createDegreesField(maxDegrees, positiveLetter, negativeLetter) {
  const pattern = new RegExp(`^(-?\\d+(?:\\.\\d+)?)°?([${positiveLetter}${negativeLetter}]?)$`);
  return createNumberField(-maxDegrees, maxDegrees)
    .transform((castValue, input) => {
      const match = pattern.exec(normalizeNumberText(String(input)).toUpperCase());
      if (!match) return castValue;
      const [, degrees, letter] = match;
      return letter === negativeLetter ? -Math.abs(degrees) : Number(degrees);
    })
    .required();
}

export const coordinatesSchema = object({
  lat: createDegreesField(MAX_LATITUDE, 'N', 'S'),
  lng: createDegreesField(MAX_LONGITUDE, 'E', 'W'),
});
