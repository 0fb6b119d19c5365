import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { ANIMATION_TIMEOUT_MS, TOURS } from './tours';

async function findSeriousViolations(axeBuilder) {
  const { violations } = await axeBuilder.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in the ${tourName} tour`, async ({ page }) => {
    await runTour(page, async (stateName) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      expect.soft(await findSeriousViolations(new AxeBuilder({ page })), stateName).toEqual([]);

      // The dark theme changes only the colours.
      await page.emulateMedia({ colorScheme: 'dark' });
      const contrastBuilder = new AxeBuilder({ page }).withRules('color-contrast');
      expect.soft(await findSeriousViolations(contrastBuilder), `${stateName}, dark`).toEqual([]);
      await page.emulateMedia({ colorScheme: 'light' });
    });
  });
}
