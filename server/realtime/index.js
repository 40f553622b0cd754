export function startRealtime() {
  return { stopRealtime: async () => {} };
}
