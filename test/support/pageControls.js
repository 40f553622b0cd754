const LONG_PRESS_MS = 800;
// Longer than the interval at which a verse list aligns its opening verse.
const SCROLL_IDLE_MS = 400;

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Also matches a row, whose name continues with its subtitle. */
export function getButtonContaining(scope, name) {
  return scope.getByRole('button', { name });
}

/** Screens under the current one stay in the page, so a text can also match a hidden element. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function pressButton(scope, name) {
  return getButtonContaining(scope, name).click();
}

export function pressFirstButton(scope, name) {
  return getButtonContaining(scope, name).first().click();
}

export function pressLastButton(scope, name) {
  return getButtonContaining(scope, name).last().click();
}

export function pressDialogButton(page, name) {
  return getButton(page.getByRole('dialog'), name).click();
}

export function pressBack(page, t) {
  return getButton(page, t('back')).click();
}

export function waitForScrollIdle(page) {
  return page.evaluate(
    (idleMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, idleMs);
        function restartTimer() {
          clearTimeout(timer);
          timer = setTimeout(resolve, idleMs);
        }
        document.addEventListener('scroll', restartTimer, { capture: true });
      }),
    SCROLL_IDLE_MS,
  );
}

/** A scroll cancels a press, and a list scrolls to its opening verse just after it appears. */
export async function longPressElement(locator, position) {
  await locator.hover();
  await waitForScrollIdle(locator.page());
  await locator.click({ delay: LONG_PRESS_MS, position });
}

export function longPressWord(page, wordKey) {
  return longPressElement(page.getByTestId(`word-${wordKey}`));
}
