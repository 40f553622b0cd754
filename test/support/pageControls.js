const LONG_PRESS_MS = 800;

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

export function longPressWord(page, wordKey) {
  return page.getByTestId(`word-${wordKey}`).click({ delay: LONG_PRESS_MS });
}
