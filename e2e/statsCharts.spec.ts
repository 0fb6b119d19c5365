import { expect, test } from './support/fixtures';

const DRAG_STEP_COUNT = 8;

/** Drags a finger from the centre of `locator`. The offsets are fractions of its size. */
async function dragFinger(page, locator, offsetX, offsetY) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  const client = await page.context().newCDPSession(page);
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width * (0.5 + offsetX * fraction), y: y + height * (0.5 + offsetY * fraction) },
      ],
    });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await page.goto('/?sample');
  await page.getByRole('button', { name: 'Open Blue hatch' }).click();
  await page.getByRole('tab', { name: 'Stats' }).click();
});

test('a horizontal drag over the bars selects the one under the finger', async ({ page }) => {
  await dragFinger(page, page.getByRole('img', { name: /^Cost by month/ }), 0.47, 0);

  await expect(page.getByRole('radio', { name: /: \$/ }).last()).toBeChecked();
});

test('a vertical drag over the bars scrolls and selects none', async ({ page }) => {
  await dragFinger(page, page.getByRole('img', { name: /^Cost by month/ }), 0, -1);

  await expect(page.getByRole('radio', { name: 'Month', exact: true })).not.toBeInViewport();
  await expect(page.getByRole('radio', { name: /: \$/, checked: true })).toHaveCount(0);
});

test('a tap on the line selects the nearest point', async ({ page }) => {
  const chart = page.getByRole('slider', { name: /^Fuel economy/ });

  await chart.tap({ position: { x: 5, y: 60 } });

  await expect(chart).toHaveAttribute('aria-valuenow', '0');
});

test('a drag along the line selects the point under the finger', async ({ page }) => {
  const chart = page.getByRole('slider', { name: /^Fuel price/ });

  await dragFinger(page, chart, -0.49, 0);

  await expect(chart).toHaveAttribute('aria-valuenow', '0');
});
