import { act } from '@testing-library/react-native';
import { useAccountCleanup } from '../../../src/hooks/account/useAccountCleanup';
import { expireSession, signOut } from '../../../src/store/session';
import { services, signIn, startAsGuest } from '../support/accountContext';
import { renderScreen } from '../support/renderScreen';

const dismissDeliveredNotifications = jest.fn();

function AccountCleanup() {
  useAccountCleanup();
  return null;
}

beforeEach(async () => {
  dismissDeliveredNotifications.mockClear();
  await startAsGuest();
  await signIn();
  renderScreen(AccountCleanup, { services: { notifications: { dismissDeliveredNotifications } } });
});

test('signing out dismisses delivered notifications', async () => {
  await act(() => signOut(services));
  expect(dismissDeliveredNotifications).toHaveBeenCalledTimes(1);
});

test("another account's sign-in dismisses an expired account's notifications", async () => {
  await act(() => expireSession(services));
  await act(() => signIn('user-2'));
  expect(dismissDeliveredNotifications).toHaveBeenCalledTimes(1);
});

test('signing in again keeps the notifications of the same account', async () => {
  await act(() => expireSession(services));
  await act(() => signIn());
  expect(dismissDeliveredNotifications).not.toHaveBeenCalled();
});
