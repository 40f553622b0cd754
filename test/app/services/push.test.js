import { getDevicePushTokenAsync } from 'expo-notifications';
import { push } from '../../../src/services/push';

jest.mock('expo-notifications', () => ({ getDevicePushTokenAsync: jest.fn() }));

test("returns the phone's token and platform", async () => {
  getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });
  expect(await push.getDeviceToken()).toEqual({ token: 'a1b2', platform: 'ios' });
});

test('returns null in a build without push credentials', async () => {
  getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));
  expect(await push.getDeviceToken()).toBeNull();
});
