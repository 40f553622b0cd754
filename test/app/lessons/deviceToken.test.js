import { waitFor } from '@testing-library/react-native';
import { useDeviceTokenRegistration } from '../../../src/api/deviceToken';
import { renderScreen } from '../support/renderScreen';

const DEVICE_TOKEN = { token: 'a1b2', platform: 'android' };

function Registration() {
  useDeviceTokenRegistration(true);
  return null;
}

test("sends the phone's push token to the server", async () => {
  global.fetch = jest.fn(async () => ({ ok: true, status: 204, headers: new Map() }));
  renderScreen(Registration, { services: { push: { getDeviceToken: async () => DEVICE_TOKEN } } });
  await waitFor(() =>
    expect(fetch).toHaveBeenCalledWith(
      'https://rehal.example/api/me/device-token',
      expect.objectContaining({ method: 'PUT', body: JSON.stringify(DEVICE_TOKEN) }),
    ),
  );
});
