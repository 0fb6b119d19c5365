import { expect, test } from './support/fixtures';
import { ANIMATION_TIMEOUT_MS, TOURS } from './tours';

async function findSeriousViolations(page, axeOptions) {
  const { violations } = await page.evaluate((options) => window.axe.run(options), {
    reporter: 'no-passes',
    ...axeOptions,
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`axe finds nothing serious in the ${tourName} tour`, async ({ page }) => {
    await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });

    await runTour(page, async (stateName) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      expect.soft(await findSeriousViolations(page), stateName).toEqual([]);

      // The dark theme changes only the colours.
      await page.emulateMedia({ colorScheme: 'dark' });
      const darkViolations = await findSeriousViolations(page, { runOnly: ['color-contrast'] });
      expect.soft(darkViolations, `${stateName}, dark`).toEqual([]);
      await page.emulateMedia({ colorScheme: 'light' });
    });
  });
}
