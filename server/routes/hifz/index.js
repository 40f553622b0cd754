import { createHifzRouter } from './hifz.js';

export const HIFZ_ROUTER_FACTORIES = [createHifzRouter];
