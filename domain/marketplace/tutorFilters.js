import { parseAmountMinor } from '../money.js';
import { MAX_RATE_MINOR } from '../schemas/tutors.js';

// The state of the filter form. `minPrice` and `maxPrice` are text as typed.
export const EMPTY_TUTOR_FILTERS = {
  speciality: [],
  language: [],
  weekday: [],
  timeOfDay: [],
  gender: null,
  verified: false,
  offersTrial: false,
  currency: null,
  minPrice: '',
  maxPrice: '',
};

function parsePriceBound(text, currency) {
  if (!currency || text.trim() === '') return {};
  const amountMinor = parseAmountMinor(text, currency);
  if (amountMinor === null) return { error: { code: 'invalid_price' } };
  return { amountMinor: Math.min(amountMinor, MAX_RATE_MINOR) };
}

/** Returns `{ minPrice, maxPrice }`, each `{ amountMinor }`, `{ error }` or empty. */
export function parsePriceRange(filters) {
  const minPrice = parsePriceBound(filters.minPrice, filters.currency);
  const maxPrice = parsePriceBound(filters.maxPrice, filters.currency);
  const isReversed = maxPrice.amountMinor < minPrice.amountMinor;
  return {
    minPrice,
    maxPrice: isReversed ? { error: { code: 'reversed_price_range' } } : maxPrice,
  };
}

/** Returns the query of GET /tutors, with a key for each filter that is set and valid. */
export function createFilterQuery(filters) {
  const { minPrice, maxPrice } = parsePriceRange(filters);
  const query = {
    speciality: filters.speciality.join(),
    language: filters.language.join(),
    weekday: filters.weekday.join(),
    timeOfDay: filters.timeOfDay.join(),
    gender: filters.gender,
    verified: filters.verified,
    offersTrial: filters.offersTrial,
    currency: filters.currency,
    minPriceMinor: minPrice.amountMinor,
    maxPriceMinor: maxPrice.amountMinor,
  };
  return Object.fromEntries(Object.entries(query).filter(([, value]) => value || value === 0));
}
