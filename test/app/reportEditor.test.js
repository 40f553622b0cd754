import { getSurahRange } from '@rehal/domain/verseKeys';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LessonReportEditorScreen } from '../../src/screens/reports/LessonReportEditorScreen';
import { setReportDraft } from '../../src/store/reportDrafts';
import { useUserStore } from '../../src/store/session';
import { useWriteQueueStore } from '../../src/store/writeQueue';
import { renderScreen } from './support/renderScreen';

const LESSON = {
  id: 'lesson',
  learnerId: 'learner',
  learnerName: 'Maryam',
  student: { tz: 'Europe/London' },
  startAt: '2027-03-01T17:00:00Z',
};
const DRAFT_REPORT = { range: getSurahRange(113), grade: null, corrections: [], homework: [] };

// The editor is the test's only route, so there is no report screen to go to.
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ popTo() {} }),
}));

async function openEditor() {
  renderScreen(LessonReportEditorScreen, { params: { lessonId: LESSON.id } });
  return screen.findByLabelText('Note for the student');
}

beforeEach(() => {
  useUserStore.setState({ user: { id: 'tutor' } });
  useWriteQueueStore.setState({ writes: [] });
  setReportDraft(LESSON.id, undefined);
  globalThis.fetch = async () => ({
    ok: true,
    headers: new Map(),
    json: async () => ({ lesson: LESSON, report: DRAFT_REPORT, lessons: [] }),
  });
});

test('a grade is enough to queue the report with its recited range', async () => {
  await openEditor();
  fireEvent.press(screen.getByRole('radio', { name: 'Good' }));
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  const expectedWrite = {
    path: '/lessons/lesson/report',
    body: { grade: 'good', range: DRAFT_REPORT.range },
  };
  await waitFor(() => expect(useWriteQueueStore.getState().writes).toMatchObject([expectedWrite]));
});

test('asks for a missing grade at its field and beside the send button', async () => {
  await openEditor();
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  expect(await screen.findAllByText('Choose a grade.')).toHaveLength(2);
});

test('keeps an unsent note for the next visit', async () => {
  fireEvent.changeText(await openEditor(), 'Much steadier');
  await screen.findByDisplayValue('Much steadier');
  screen.unmount();
  expect(await openEditor()).toHaveDisplayValue('Much steadier');
});
