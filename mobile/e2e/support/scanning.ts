import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createLaunchOptions, DEFAULT_SAMPLE, getSamplePath } from './environment';

const VIDEO_PATH = path.resolve(__dirname, '../../test-results/camera.mjpeg');

/** For `test.use`: gives Chromium a camera that plays the file of `setCameraImage`. */
export const FAKE_CAMERA_OPTIONS = {
  permissions: ['camera'],
  launchOptions: createLaunchOptions([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
  ]),
};

/**
 * Sets what the camera shows when it next starts: a sample on a dark surface, or a blank page for
 * null. A single JPEG is a valid MJPEG stream, which Chromium loops.
 */
export async function setCameraImage(page: Page, sampleFile: string | null = DEFAULT_SAMPLE) {
  const framePage = await page
    .context()
    .browser()
    .newPage({ viewport: { width: 960, height: 1280 }, deviceScaleFactor: 1 });
  if (sampleFile) {
    const base64 = readFileSync(getSamplePath(sampleFile), 'base64');
    await framePage.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: #2e261c">
        <img width="400" style="mix-blend-mode: lighten" src="data:image/jpeg;base64,${base64}">
      </body>`);
  }
  await framePage.screenshot({ path: VIDEO_PATH, type: 'jpeg', quality: 90 });
  await framePage.close();
}

export async function waitForCamera(page: Page) {
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
}

export async function takePhoto(page: Page) {
  await waitForCamera(page);
  await page.getByRole('button', { name: 'Take photo' }).click();
}

/** Imports files of server/dev/samples from the Scan tab. */
export async function importPhotos(page: Page, sampleFiles = [DEFAULT_SAMPLE]) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import photos' }).click();
  await (await fileChooser).setFiles(sampleFiles.map((file) => getSamplePath(file)));
}

export function getIdentifyButton(page: Page) {
  return page.getByRole('button', { name: 'Identify', exact: true });
}

export const BATCH_SAMPLES = [
  DEFAULT_SAMPLE,
  'brazil_1843_bulls_eye.jpg',
  'norway_1877_posthorn.jpg',
  'japan_1899_chrysanthemum.jpg',
  'united_states_1918_curtiss_jenny.jpg',
];
