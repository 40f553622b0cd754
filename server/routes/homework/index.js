import { createAssignmentRouter } from './assignments.js';
import { createRecordingRouter } from './recordings.js';

export const HOMEWORK_ROUTER_FACTORIES = [createAssignmentRouter, createRecordingRouter];
