import { AssignmentScreen } from './AssignmentScreen';
import { PracticeScreen } from './PracticeScreen';
import { RecordingReplyScreen } from './RecordingReplyScreen';
import { RecordingScreen } from './RecordingScreen';
import { RecordingsToReviewScreen } from './RecordingsToReviewScreen';

export const HOMEWORK_ROUTES = [
  { name: 'Assignment', getComponent: () => AssignmentScreen, link: 'homework/:assignmentId' },
  { name: 'Practice', getComponent: () => PracticeScreen },
  { name: 'RecordingsToReview', getComponent: () => RecordingsToReviewScreen, link: 'recordings' },
  { name: 'Recording', getComponent: () => RecordingScreen, link: 'recordings/:recordingId' },
  { name: 'RecordingReply', getComponent: () => RecordingReplyScreen },
].map((route) => ({ ...route, requiresAccount: true }));
