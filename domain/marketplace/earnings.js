import { convertToWallClockMs } from './schedule.js';

const FIELDS_BY_KIND = {
  upcoming: 'upcomingMinor',
  earning: 'earnedMinor',
  refund: 'refundedMinor',
  payout: 'paidOutMinor',
};

/** Returns YYYY-MM in the tutor's zone. */
export function getEarningsMonth(instant, tz) {
  return new Date(convertToWallClockMs(instant, tz)).toISOString().slice(0, 'YYYY-MM'.length);
}

function addAmount(summaries, group, { kind, amountMinor }) {
  const key = Object.values(group).join();
  if (!summaries.has(key)) {
    summaries.set(key, {
      ...group,
      upcomingMinor: 0,
      earnedMinor: 0,
      refundedMinor: 0,
      paidOutMinor: 0,
    });
  }
  summaries.get(key)[FIELDS_BY_KIND[kind]] += amountMinor;
}

/**
 * Sums `amounts`, each `{ kind, month, currency, amountMinor }`, by currency and by month. The
 * total in `mainCurrency` is always present and first, and the newest month is first.
 */
export function summarizeEarnings(amounts, mainCurrency) {
  const totals = new Map();
  const months = new Map();
  addAmount(totals, { currency: mainCurrency }, { kind: 'earning', amountMinor: 0 });
  for (const amount of amounts.filter(({ kind }) => kind in FIELDS_BY_KIND)) {
    const { month, currency } = amount;
    addAmount(totals, { currency }, amount);
    addAmount(months, { month, currency }, amount);
  }
  return {
    totals: [...totals.values()].map((total) => ({
      ...total,
      balanceMinor: total.earnedMinor - total.paidOutMinor,
    })),
    months: [...months.values()].sort((first, second) => second.month.localeCompare(first.month)),
  };
}
