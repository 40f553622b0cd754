// Worst first. Round trips between continents take up to 400 ms on a healthy connection.
const THRESHOLDS = [
  { quality: 'poor', lossFraction: 0.12, roundTripMs: 1200 },
  { quality: 'fair', lossFraction: 0.03, roundTripMs: 500 },
];

function calculateMean(samples, property) {
  return samples.reduce((sum, sample) => sum + sample[property], 0) / samples.length;
}

/** Returns "good", "fair" or "poor" for one or more `{ lossFraction, roundTripMs }` samples. */
export function rateConnection(samples) {
  const lossFraction = calculateMean(samples, 'lossFraction');
  const roundTripMs = calculateMean(samples, 'roundTripMs');
  const exceeded = THRESHOLDS.find(
    (limit) => lossFraction > limit.lossFraction || roundTripMs > limit.roundTripMs,
  );
  return exceeded?.quality ?? 'good';
}
