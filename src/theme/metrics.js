// All sizes are in points.
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { small: 10, card: 14, hero: 20, full: 999 };
export const ICON_SIZE = { tiny: 13, small: 16, medium: 20, large: 24, huge: 40 };
export const MIN_TARGET_SIZE = 44;
// WCAG asks for text that scales to 200%.
export const MAX_FONT_SCALE = 2;
// Text in headers and fixed-size controls stops growing at this multiple, as in native bars.
export const MAX_CHROME_FONT_SCALE = 1.3;
// Six toolbar buttons must fit side by side on a small phone.
export const MAX_TOOLBAR_FONT_SCALE = 1.15;

export const TYPOGRAPHY = {
  display: { fontSize: 36, lineHeight: 46, fontWeight: '900' },
  tabTitle: { fontSize: 28, lineHeight: 38, fontWeight: '900' },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  header: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  small: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
};
