/* A phone draws neither scrollbars that take space nor a focus ring inside a framed field. */
#root * {
  scrollbar-width: none;
}
input:focus,
textarea:focus {
  outline: none;
}
/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']) {
  background-color: #ffffff !important;
}
/* A phone keeps the layout of a covered screen. Without it, a list there loses its position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* A phone pages by the width of the scroll view. react-native-web snaps to a wrapper of each child. */
[data-testid='page-list'] > * > * {
  display: contents !important;
}
[data-testid='page-list'] > * > * > * {
  scroll-snap-align: start;
}

.desktop {
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  background: #dfe3df;
  color: #1a1a2e;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.desktop iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #1a1a2e;
  border-radius: 44px;
}
.desktop aside {
  width: 340px;
  overflow: auto;
}
.desktop h2 {
  margin: 16px 0 6px;
  color: #4a515a;
  font-size: 13px;
  text-transform: uppercase;
}
.desktop .card {
  display: block;
  box-sizing: border-box;
  width: 100%;
  margin-bottom: 6px;
  padding: 10px 14px;
  border: 0;
  border-radius: 12px;
  background: #ffffff;
  color: inherit;
  font: inherit;
  text-align: start;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.desktop button,
.desktop summary {
  cursor: pointer;
}
.desktop small {
  display: block;
  color: #5f6670;
}

/* Expo's refresh indicator would cover the first tab whenever a file in the repository changes. */
.__expo_fast_refresh {
  display: none !important;
}
