/** Renders the app icon, the Android adaptive icon and the splash icon into assets/. */
import path from 'node:path';

import { chromium } from '@playwright/test';

import { GAUGE_GEOMETRY } from '@/src/constants/gaugeGeometry';
import { BRAND_GRADIENT } from '@/src/constants/theme';

import { findChromiumPath } from './support/previewEnvironment';

const ICON_SIZE = 1024;
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets');

/** `widthRatio` is the width of the gauge as a fraction of ICON_SIZE. */
function drawGauge(widthRatio: number): string {
  const { width, height, hub, ...gauge } = GAUGE_GEOMETRY;
  const scale = (ICON_SIZE * widthRatio) / width;
  const x = (ICON_SIZE - width * scale) / 2;
  // An arc's visual centre is below the centre of its bounding box.
  const y = ICON_SIZE / 2 - height * scale * 0.56;
  return `
    <g transform="translate(${x} ${y}) scale(${scale})" fill="none" stroke="white" stroke-linecap="round">
      <path d="${gauge.arcPath}" stroke-width="${gauge.arcStrokeWidth}"/>
      <path d="${gauge.tickPath}" stroke-width="${gauge.tickStrokeWidth}" opacity="0.65"/>
      <path d="${gauge.needlePath}" fill="white" stroke="none"/>
      <circle cx="${hub.x}" cy="${hub.y}" r="${hub.radius}" stroke-width="${hub.strokeWidth}" fill="white"/>
    </g>`;
}

function drawBackground(cornerRadius = 0): string {
  const stops = BRAND_GRADIENT.map(
    (color, index) =>
      `<stop offset="${index / (BRAND_GRADIENT.length - 1)}" stop-color="${color}"/>`,
  );
  return `
    <linearGradient id="brand" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="url(#brand)"/>`;
}

const SVG_CONTENT_BY_FILE_NAME = {
  'icon.png': drawBackground() + drawGauge(0.72),
  'adaptive-icon-background.png': drawBackground(),
  // Launchers may mask everything outside the central 61% of an adaptive icon.
  'adaptive-icon-foreground.png': drawGauge(0.45),
  'splash-icon.png': drawBackground(ICON_SIZE / 2) + drawGauge(0.66),
};

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [fileName, content] of Object.entries(SVG_CONTENT_BY_FILE_NAME)) {
    await page.setContent(
      `<body style="margin:0"><svg width="${ICON_SIZE}" height="${ICON_SIZE}">${content}</svg>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
