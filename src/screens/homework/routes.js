import { AssignmentScreen } from './AssignmentScreen';
import { PracticeScreen } from './PracticeScreen';
import { RecordingReplyScreen } from './RecordingReplyScreen';
import { RecordingScreen } from './RecordingScreen';
import { RecordingsToReviewScreen } from './RecordingsToReviewScreen';

export const HOMEWORK_ROUTES = [
  { name: 'Assignment', component: AssignmentScreen, link: 'homework/:assignmentId' },
  { name: 'Practice', component: PracticeScreen },
  { name: 'RecordingsToReview', component: RecordingsToReviewScreen, link: 'recordings' },
  { name: 'Recording', component: RecordingScreen, link: 'recordings/:recordingId' },
  { name: 'RecordingReply', component: RecordingReplyScreen },
].map((route) => ({ ...route, requiresAccount: true }));
