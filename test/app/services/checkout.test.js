import { openAuthSessionAsync } from 'expo-web-browser';
import { checkout } from '../../../src/services/checkout';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

const CHECKOUT_URL = 'https://processor.example/pay/1';

test('opens a private session that ends at the return link', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'rehal://checkout-return' });
  await checkout.openCheckout(CHECKOUT_URL);
  expect(openAuthSessionAsync).toHaveBeenCalledWith(CHECKOUT_URL, 'rehal://checkout-return', {
    preferEphemeralSession: true,
  });
});

test.each(['cancel', 'dismiss'])('resolves when the browser reports %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });
  await expect(checkout.openCheckout(CHECKOUT_URL)).resolves.toBeUndefined();
});
