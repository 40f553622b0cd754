import { createCallRouter } from './calls.js';
import { createCorrectionRouter } from './corrections.js';
import { createReportRouter } from './reports.js';

export const LIVE_LESSON_ROUTER_FACTORIES = [
  createCallRouter,
  createCorrectionRouter,
  createReportRouter,
];
