import { createAuthRouter } from './auth.js';
import { createMeRouter } from './me.js';

export const ACCOUNT_ROUTER_FACTORIES = [createAuthRouter, createMeRouter];
