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

test('rounds the countdown up to a whole minute', () => {
  renderScreen(NextPrayerCard);
  expect(screen.getByRole('button')).toHaveTextContent(/Asr at 13:53.*in 1 min/);
});

test('moves to the following prayer when one begins', () => {
  renderScreen(NextPrayerCard);
  act(() => jest.advanceTimersByTime(MINUTE_MS));
  expect(screen.getByText('Maghrib at 16:10')).toBeOnTheScreen();
});

test("follows the phone's 12-hour clock", () => {
  const locale = { ...createFakeServices().locale, uses24HourClock: () => false };
  renderScreen(NextPrayerCard, { services: { locale } });
  expect(screen.getByText('Asr at 1:53 pm')).toBeOnTheScreen();
});

test('asks for a location when none is saved', () => {
  updatePrayerSettings({ location: null });
  renderScreen(NextPrayerCard);
  expect(screen.getByText('Choose your location')).toBeOnTheScreen();
});
