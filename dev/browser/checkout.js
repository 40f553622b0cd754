const RETURN_MESSAGE_TYPE = 'rehal-checkout-return';
const DIALOG_STYLE = `
  display: flex; flex-direction: column; width: 100%; max-width: none; height: calc(100% - 56px);
  margin: auto 0 0; padding: 0; border: 0; border-radius: 14px 14px 0 0; background: #2b2b42`;
const BUTTON_STYLE = `
  align-self: start; min-height: 48px; padding: 0 16px; border: 0; outline: 0; background: none;
  color: #fff; font: 600 16px system-ui; cursor: pointer`;

function createElement(tagName, properties) {
  return Object.assign(document.createElement(tagName), properties);
}

/** Draws the processor's page over the preview, where a phone shows its in-app browser. */
function openCheckout(checkoutUrl) {
  const dialog = createElement('dialog', { ariaLabel: 'Browser', style: DIALOG_STYLE });
  const closeButton = createElement('button', { textContent: 'Close', style: BUTTON_STYLE });
  const frame = createElement('iframe', {
    title: 'Checkout',
    src: checkoutUrl,
    style: 'flex: 1; border: 0',
  });

  function handleMessage({ source, data }) {
    if (source === frame.contentWindow && data.type === RETURN_MESSAGE_TYPE) dialog.close();
  }

  closeButton.addEventListener('click', () => dialog.close());
  window.addEventListener('message', handleMessage);
  dialog.append(closeButton, frame);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      window.removeEventListener('message', handleMessage);
      dialog.remove();
      resolve();
    });
  });
}

export const checkout = { openCheckout };
