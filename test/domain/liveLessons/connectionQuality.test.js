import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rateConnection } from '@rehal/domain/liveLessons/connectionQuality';

const CASES = [
  [{ lossFraction: 0, roundTripMs: 380 }, 'good'],
  [{ lossFraction: 0.05, roundTripMs: 40 }, 'fair'],
  [{ lossFraction: 0, roundTripMs: 700 }, 'fair'],
  [{ lossFraction: 0.2, roundTripMs: 40 }, 'poor'],
  [{ lossFraction: 0, roundTripMs: 1500 }, 'poor'],
];

for (const [sample, expectedQuality] of CASES) {
  test(`${sample.lossFraction} loss at ${sample.roundTripMs} ms is ${expectedQuality}`, () => {
    assert.equal(rateConnection([sample]), expectedQuality);
  });
}

test('one lossy sample does not make a connection poor', () => {
  const samples = [0, 0, 0, 0.2].map((lossFraction) => ({ lossFraction, roundTripMs: 40 }));
  assert.equal(rateConnection(samples), 'fair');
});
