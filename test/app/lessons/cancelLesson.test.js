import { HOUR_MS } from '@rehal/domain/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from '../../../src/components/Button';
import { useCancelLesson } from '../../../src/hooks/lessons/useCancelLesson';
import { recordServerTime } from '../../../src/store/serverClock';
import { renderScreen } from '../support/renderScreen';

const LESSON = {
  id: 'lesson-1',
  role: 'student',
  state: 'booked',
  startAt: '2027-03-17T17:00:00.000Z',
  durationMin: 30,
  priceMinor: 800,
  currency: 'USD',
};

function CancelButton({ route }) {
  return <Button label="Open" onPress={useCancelLesson(route.params).cancelLesson} />;
}

function setLeadHours(hours) {
  recordServerTime(Date.parse(LESSON.startAt) - hours * HOUR_MS);
}

function openDialog(leadHours, changes) {
  setLeadHours(leadHours);
  renderScreen(CancelButton, { params: { ...LESSON, ...changes } });
  fireEvent.press(screen.getByText('Open'));
}

test.each([
  ['a student 25 hours ahead', 25, {}, /full refund of \$8/],
  ['a student 23 hours ahead', 23, {}, /\$8 that you paid will not be refunded/],
  ['a tutor 1 hour ahead', 1, { role: 'tutor' }, /student .* full refund of \$8/],
  ['a trial 1 hour ahead', 1, { isTrial: true, priceMinor: 0 }, /trial .* used up/],
  ['unpaid weeks', 25, { state: 'pending_payment', bookingLessonCount: 3 }, /Every week/],
])('states the cancellation terms for %s', (name, leadHours, changes, expectedText) => {
  openDialog(leadHours, changes);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('asks again when the deadline passes while the dialog is open', async () => {
  openDialog(25);
  setLeadHours(23);
  await act(async () => fireEvent.press(screen.getByText('Cancel lesson')));
  expect(screen.getByText(/will not be refunded/)).toBeOnTheScreen();
});
