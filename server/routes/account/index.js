import { createAuthRouter } from './auth.js';
import { createDeletedTutorRouter } from './deletedTutors.js';
import { createMeRouter } from './me.js';
import { createPersonalDataRouter } from './personalData.js';
import { createSyncRouter } from './sync.js';

export const ACCOUNT_ROUTER_FACTORIES = [
  createAuthRouter,
  createDeletedTutorRouter,
  createMeRouter,
  createPersonalDataRouter,
  createSyncRouter,
];
