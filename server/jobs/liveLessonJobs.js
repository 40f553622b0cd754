import { closeFinishedRooms } from '../services/liveLessons/ending.js';
import { saveRooms } from '../services/liveLessons/rooms.js';

export const LIVE_LESSON_JOBS = [saveRooms, closeFinishedRooms];
