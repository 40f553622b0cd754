import { MINUTE_MS } from '@rehal/domain/time';
import { act, screen } from '@testing-library/react-native';
import { NextPrayerCard } from '../../src/components/prayer/NextPrayerCard';
import { updatePrayerSettings } from '../../src/store/prayerSettings';
import { LONDON } from '../support/prayerLocations';
import { createFakeServices } from './support/fakeServices';
import { renderScreen } from './support/renderScreen';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-08T13:52:20Z') });
  updatePrayerSettings({ location: LONDON });
});

test('rounds the countdown up to a whole minute', async () => {
  renderScreen(NextPrayerCard);
  expect(await screen.findByRole('button')).toHaveTextContent(/Asr at 13:53.*in 1 min/);
});

test('moves to the following prayer when one begins', async () => {
  renderScreen(NextPrayerCard);
  act(() => jest.advanceTimersByTime(MINUTE_MS));
  expect(await screen.findByText('Maghrib at 16:10')).toBeOnTheScreen();
});

test("follows the phone's 12-hour clock", async () => {
  const locale = { ...createFakeServices().locale, uses24HourClock: () => false };
  renderScreen(NextPrayerCard, { services: { locale } });
  expect(await screen.findByText('Asr at 1:53 pm')).toBeOnTheScreen();
});

test('asks for a location when none is saved', async () => {
  updatePrayerSettings({ location: null });
  renderScreen(NextPrayerCard);
  expect(await screen.findByText('Choose your location')).toBeOnTheScreen();
});
