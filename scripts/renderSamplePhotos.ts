/** Renders dev/sample/photos/*.svg to base64 JPEGs, which load alike on a phone, in a browser and in Jest. */
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from './support/previewEnvironment';

const PHOTO_DIRECTORY = path.resolve(__dirname, '../dev/sample/photos');

async function renderSamplePhotos(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  const images: Record<string, object> = {};
  for (const fileName of await readdir(PHOTO_DIRECTORY)) {
    if (!fileName.endsWith('.svg')) continue;
    await page.setContent(await readFile(path.join(PHOTO_DIRECTORY, fileName), 'utf8'));
    const svg = page.locator('svg');
    const jpeg = await svg.screenshot({ type: 'jpeg', quality: 60 });
    images[path.basename(fileName, '.svg')] = {
      width: Number(await svg.getAttribute('width')),
      height: Number(await svg.getAttribute('height')),
      base64: jpeg.toString('base64'),
    };
  }
  await browser.close();
  await writeFile(
    path.join(PHOTO_DIRECTORY, 'images.json'),
    `${JSON.stringify(images, null, 2)}\n`,
  );
}

void renderSamplePhotos();
