import { test } from './support/fixtures';
import { ANIMATION_TIMEOUT_MS, TOURS } from './tours';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];

const VARIANTS = VIEWPORTS.flatMap((viewport) =>
  ['light', 'dark'].map((colorScheme) => ({ viewport, colorScheme })),
);

for (const { viewport, colorScheme } of VARIANTS) {
  const outputDirectory = `screenshots/${viewport.width}-${colorScheme}`;

  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`${outputDirectory}/${tourName}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await runTour(page, async (stateName) => {
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await page.screenshot({ path: `${outputDirectory}/${tourName}.${stateName}.png` });
      });
    });
  }
}
