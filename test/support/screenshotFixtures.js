import { AxeBuilder } from '@axe-core/playwright';
import { test as browserTest, expect } from './browserFixtures.js';

// Long enough for a sheet or a dialog to finish opening.
const ANIMATION_DURATION_MS = 600;
// The rules that also apply on a phone: every control has a name, and text has enough contrast.
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

async function listAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ nodes }) =>
    nodes.map(({ html, failureSummary }) => `${html} ${failureSummary}`),
  );
}

export { expect };

export const test = browserTest.extend({
  /** `captureScreen(page, name)` saves screenshots/<project>/<name>.png and checks accessibility. */
  // eslint-disable-next-line no-empty-pattern
  async captureScreen({}, provideFixture, { project }) {
    await provideFixture(async (page, name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
    });
  },
});
