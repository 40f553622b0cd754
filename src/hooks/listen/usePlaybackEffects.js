export function usePlaybackEffects() {}
