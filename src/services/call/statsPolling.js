/** Calls `onReports` with the connection's statistics as an array. Returns the stop function. */
export function pollStats(connection, intervalMs, onReports) {
  let isStopped = false;
  const timer = setInterval(async () => {
    // A request fails when the connection closes while it is pending.
    const stats = await connection.getStats().catch(() => null);
    if (stats && !isStopped) onReports([...stats.values()]);
  }, intervalMs);
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
