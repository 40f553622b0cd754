export const HIFZ_ROUTER_FACTORIES = [];
