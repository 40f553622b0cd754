export const PACK_ROUTER_FACTORIES = [];
