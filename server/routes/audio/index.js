export const AUDIO_ROUTER_FACTORIES = [];
