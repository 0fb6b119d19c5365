import { expect, test } from './support/fixtures';
import { addVehicle, chooseFiles, fillFields, pressButton, saveForm } from './support/pageActions';

const CENTER = { x: 195, y: 422 };
const GESTURE_STEP_COUNT = 10;

async function createImageFile(page, width, height) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL(),
    { width, height },
  );
  const buffer = Buffer.from(dataUrl.split(',')[1], 'base64');
  return { name: 'receipt.png', mimeType: 'image/png', buffer };
}

/** Opens a new fill-up and attaches one image for each `[width, height]`. */
async function attachImages(page, sizes) {
  await page.goto('/');
  await addVehicle(page);
  await pressButton(page, 'Open Blue hatch');
  await pressButton(page, 'Fill-up');
  const files = await Promise.all(sizes.map((size) => createImageFile(page, ...size)));
  await chooseFiles(page, 'Add photo from library', files);
  await expect(page.getByText(`${sizes.length} of 10`)).toBeVisible();
}

function getNaturalSize(page, photoNumber) {
  return page
    .getByRole('button', { name: `View photo ${photoNumber}` })
    .locator('..')
    .locator('img')
    .evaluate((image) => [image.naturalWidth, image.naturalHeight]);
}

/** Moves one touch point for each `[startX, endX]`, given as offsets from the screen's centre. */
async function dragTouchPoints(page, offsetRanges) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step += 1) {
    const touchPoints = offsetRanges.map(([startX, endX], id) => ({
      id,
      x: CENTER.x + startX + ((endX - startX) * step) / GESTURE_STEP_COUNT,
      y: CENTER.y,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a large photo is stored at 2048 px and displays after a reload', async ({ page }) => {
  await attachImages(page, [[3000, 4000]]);
  await fillFields(page, { Odometer: '42300', Volume: '10' });
  await saveForm(page);

  await page.reload();
  await pressButton(page, 'Open Blue hatch');
  await pressButton(page, /^Fill-up.*42,300/);

  await expect.poll(() => getNaturalSize(page, 1)).toEqual([1536, 2048]);
});

test.describe('the gallery', () => {
  const PINCH_OUT = [
    [-30, -150],
    [30, 150],
  ];
  const SWIPE_LEFT = [[120, -120]];

  function getPhotoBox(page, name = 'Photo 1 of 2') {
    return page.getByRole('img', { name }).boundingBox();
  }

  test.beforeEach(async ({ page }) => {
    await attachImages(page, [
      [800, 600],
      [600, 800],
    ]);
    await pressButton(page, 'View photo 1');
    await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();
  });

  test('a swipe shows the next photo', async ({ page }) => {
    await dragTouchPoints(page, SWIPE_LEFT);

    await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
    await expect.poll(() => getPhotoBox(page, 'Photo 2 of 2')).toMatchObject({ x: 0 });
  });

  test('a double tap zooms in', async ({ page }) => {
    await page.mouse.dblclick(CENTER.x, CENTER.y);

    await expect.poll(() => getPhotoBox(page)).toMatchObject({ width: 390 * 2.5 });
  });

  test('a pinch zooms in', async ({ page }) => {
    await dragTouchPoints(page, PINCH_OUT);

    await expect.poll(async () => (await getPhotoBox(page)).width).toBeGreaterThan(390 * 2);
  });

  test('a swipe on a zoomed photo pans it and keeps the page', async ({ page }) => {
    await dragTouchPoints(page, PINCH_OUT);
    const { x: zoomedX } = await getPhotoBox(page);

    await dragTouchPoints(page, SWIPE_LEFT);

    await expect.poll(async () => (await getPhotoBox(page)).x).toBeLessThan(zoomedX - 100);
    await expect(page.getByRole('heading', { name: '1 of 2' })).toBeVisible();
  });
});
