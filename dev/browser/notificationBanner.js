const DISPLAY_DURATION_MS = 15_000;
const BANNER_CLASS_NAME = 'notification-banner';
const BANNER_STYLE = `
  position: fixed; inset: 8px 8px auto; z-index: 1000; padding: 12px 16px; border: 0;
  border-radius: 18px; background: #2b2b42; color: #fff; font: 15px/1.4 system-ui;
  text-align: start; white-space: pre-line; cursor: pointer`;

/** Draws a notification over the preview, where a phone shows its own banner. */
export function showNotificationBanner({ title, body }, onTap) {
  const banner = document.createElement('button');
  banner.className = BANNER_CLASS_NAME;
  banner.dir = 'auto';
  banner.style.cssText = BANNER_STYLE;
  banner.textContent = `${title}\n${body}`;
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}

export function removeNotificationBanners() {
  for (const banner of document.querySelectorAll(`.${BANNER_CLASS_NAME}`)) banner.remove();
}
