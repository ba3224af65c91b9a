// Renders the app icon, the Android adaptive icon and the splash images into assets/images/.
import { chromium } from '@playwright/test';

import { themes, type Colors } from '@/constants/theme';
import { createLaunchOptions } from '@/e2e/support/environment';
import { BRAND_MARK, buildRosettePath } from '@/lib/ornament-paths';

const IMAGE_SIZE = 1024;
const ROSETTE_CURVE_COUNT = 9;
const OUTPUT_DIRECTORY = 'assets/images';

function drawRosette(size: number, color: string, strokeWidth: number): string {
  const offset = (IMAGE_SIZE - size) / 2;
  return `<path d="${buildRosettePath(size, ROSETTE_CURVE_COUNT)}" transform="translate(${offset} ${offset})"
    fill="none" stroke="${color}" stroke-width="${strokeWidth}" />`;
}

function drawBrandMark(size: number, colors: Pick<Colors, 'primary' | 'onPrimary'>): string {
  const { width, height, outlinePath, frame, letterPath } = BRAND_MARK;
  return `<svg y="${(IMAGE_SIZE - size) / 2}" height="${size}" viewBox="0 0 ${width} ${height}">
    <path d="${outlinePath}" fill="${colors.primary}" />
    <rect x="${frame.x}" y="${frame.y}" width="${frame.width}" height="${frame.height}"
      fill="none" stroke="${colors.onPrimary}" stroke-width="0.7" />
    <path d="${letterPath}" fill="${colors.onPrimary}" />
  </svg>`;
}

/** Android masks a splash image to a circle, which the rosette fills. */
function drawSplash(colors: Colors): string {
  return drawRosette(940, colors.borderStrong, 1.6) + drawBrandMark(420, colors);
}

const darkColors = themes.dark.colors;

const images: Record<string, string> = {
  icon:
    `<rect width="100%" height="100%" fill="${darkColors.background}" />` +
    drawRosette(1300, darkColors.border, 3) +
    drawBrandMark(620, darkColors),
  // A launcher shows only the middle two thirds of an adaptive icon.
  'adaptive-icon': drawRosette(840, darkColors.border, 2) + drawBrandMark(400, darkColors),
  // A themed icon uses only the alpha channel, so the frame and the letter are cut out.
  'adaptive-icon-monochrome': `
    <mask id="mark">${drawBrandMark(400, { primary: 'white', onPrimary: 'black' })}</mask>
    <rect width="100%" height="100%" fill="white" mask="url(#mark)" />`,
  'splash-light': drawSplash(themes.light.colors),
  'splash-dark': drawSplash(darkColors),
};

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(createLaunchOptions());
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [name, markup] of Object.entries(images)) {
    await page.setContent(
      `<body style="margin: 0"><svg width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">${markup}</svg>`,
    );
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
