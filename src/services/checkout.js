import { CHECKOUT_RETURN_URL } from '@rehal/domain/marketplace/payments';
import { openAuthSessionAsync } from 'expo-web-browser';

export const checkout = {
  /**
   * Shows the processor's page, and resolves when it closes. Only the server knows the outcome:
   * Android can report a dismissal for a page that ended with the return link.
   */
  async openCheckout(checkoutUrl) {
    // A session that shares Safari's cookies makes iOS ask for permission to "sign in".
    await openAuthSessionAsync(checkoutUrl, CHECKOUT_RETURN_URL, { preferEphemeralSession: true });
  },
};
