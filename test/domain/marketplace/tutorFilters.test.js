import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createFilterQuery,
  EMPTY_TUTOR_FILTERS,
  parsePriceRange,
} from '@rehal/domain/marketplace/tutorFilters';

const createFilters = (changes) => ({ ...EMPTY_TUTOR_FILTERS, ...changes });

test('leaves unset filters out of the query', () => {
  assert.deepEqual(createFilterQuery(EMPTY_TUTOR_FILTERS), {});
});

test('keeps Sunday and a maximum price of zero', () => {
  const filters = createFilters({ weekday: [0], currency: 'USD', maxPrice: '0' });
  assert.deepEqual(createFilterQuery(filters), { weekday: '0', currency: 'USD', maxPriceMinor: 0 });
});

test('reads prices with Arabic digits and a decimal comma', () => {
  const filters = createFilters({ currency: 'EUR', minPrice: '٥', maxPrice: ' 12,50 ' });
  assert.deepEqual(createFilterQuery(filters), {
    currency: 'EUR',
    minPriceMinor: 500,
    maxPriceMinor: 1250,
  });
});

test('ignores prices without a currency', () => {
  assert.deepEqual(createFilterQuery(createFilters({ maxPrice: '8' })), {});
});

test('reports a price that is not an amount', () => {
  const { maxPrice } = parsePriceRange(createFilters({ currency: 'USD', maxPrice: 'ten' }));
  assert.equal(maxPrice.error.code, 'invalid_price');
});

test('reports a maximum below the minimum', () => {
  const { maxPrice } = parsePriceRange(
    createFilters({ currency: 'USD', minPrice: '9', maxPrice: '8' }),
  );
  assert.equal(maxPrice.error.code, 'reversed_price_range');
});
