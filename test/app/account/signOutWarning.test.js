import { encodeVerseChanges } from '@rehal/domain/hifz/records';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { LeaveAccountCard } from '../../../src/components/account/LeaveAccountCard';
import { useConfirmationStore } from '../../../src/store/confirmation';
import { readStoredEntries, saveValues } from '../../../src/store/records';
import { setReportDraft } from '../../../src/store/reportDrafts';
import { enqueueWrite, rejectUpload } from '../../../src/store/writeQueue';
import { signIn, startAsGuest } from '../support/accountContext';
import { renderScreen } from '../support/renderScreen';

function markThreeVerses() {
  const changes = [1, 2, 3].map((verse) => ({ surah: 114, verse, state: { status: 'learning' } }));
  return saveValues('hifzVerses', encodeVerseChanges('self', changes));
}

async function pressSignOut() {
  renderScreen(LeaveAccountCard);
  fireEvent.press(await screen.findByText('Sign out'));
}

beforeEach(async () => {
  useConfirmationStore.setState({ request: null });
  await startAsGuest();
  await signIn();
});

test('warns of three verses that were marked offline', async () => {
  await markThreeVerses();
  await pressSignOut();
  expect(screen.getByText('3 changes have not been synced')).toBeOnTheScreen();
});

test('keeps the verses when the user stays signed in', async () => {
  await markThreeVerses();
  await pressSignOut();
  await act(async () => fireEvent.press(screen.getByText('Stay signed in')));
  expect(await readStoredEntries('user-1')).toHaveLength(3);
});

test('warns of queued writes and refused uploads', async () => {
  enqueueWrite({ id: 'message', method: 'POST', path: '/messages' });
  enqueueWrite({ id: 'recording', method: 'PUT', path: '/recording' });
  rejectUpload('recording', 'blocked');
  await pressSignOut();
  expect(screen.getByText('2 changes have not been synced')).toBeOnTheScreen();
});

test('warns of a lesson report that was not sent', async () => {
  setReportDraft('lesson-1', { grade: 'good' });
  await pressSignOut();
  expect(screen.getByText('1 change has not been synced')).toBeOnTheScreen();
});
