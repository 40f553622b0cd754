import { createPacksRouter } from './packs.js';

export const PACK_ROUTER_FACTORIES = [createPacksRouter];
