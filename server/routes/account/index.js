import { createAuthRouter } from './auth.js';
import { createMeRouter } from './me.js';
import { createPersonalDataRouter } from './personalData.js';
import { createSyncRouter } from './sync.js';

export const ACCOUNT_ROUTER_FACTORIES = [
  createAuthRouter,
  createMeRouter,
  createPersonalDataRouter,
  createSyncRouter,
];
