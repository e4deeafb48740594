import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions, Page } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, DATA_DIRECTORY, findChromium } from './environment';
import { Member, PORTRAIT_PATH } from './Member';
import { expect, openApp, pressButton } from './preview';

// The face detector first loads and compiles its WebAssembly.
const DETECTOR_START_TIMEOUT_MS = 60_000;

/** Gives Chromium a webcam that shows the drawn portrait, or its own faceless test pattern. */
export function createWebcamOptions(picture: 'portrait' | 'testPattern'): LaunchOptions {
  const args = [
    ...CHROMIUM_ARGUMENTS,
    '--use-fake-device-for-media-stream',
    '--deny-permission-prompts',
    '--enable-unsafe-swiftshader',
  ];
  if (picture === 'portrait') {
    // A JPEG is a Motion JPEG of one frame.
    const videoPath = path.join(`${DATA_DIRECTORY}_webcam`, `${process.pid}.mjpeg`);
    mkdirSync(path.dirname(videoPath), { recursive: true });
    copyFileSync(PORTRAIT_PATH, videoPath);
    args.push(`--use-file-for-fake-video-capture=${videoPath}`);
  }
  return { executablePath: findChromium(), args };
}

export async function openFirstScan(page: Page, member?: Member) {
  await openApp(page, member ?? (await Member.create()));
  await pressButton(page, 'Take your first scan');
}

export async function waitForHint(page: Page, hint: string) {
  await expect(page.getByText(hint)).toBeVisible({ timeout: DETECTOR_START_TIMEOUT_MS });
}

export async function takePhoto(page: Page) {
  await page
    .getByRole('button', { name: 'Take photo' })
    .click({ timeout: DETECTOR_START_TIMEOUT_MS });
}

interface Drawing {
  /** Each portrait's left edge, top edge and width on a 1024 px square. */
  portraits: [x: number, y: number, width: number][];
  /** A CSS filter. */
  filter?: string;
}

export async function drawPhoto(page: Page, drawing: Drawing) {
  const base64 = await page.evaluate(async ({ portraits, filter = 'none' }) => {
    const response = await fetch('/static/portraits/portrait.jpg');
    const portrait = await createImageBitmap(await response.blob());
    const canvas = Object.assign(document.createElement('canvas'), { width: 1024, height: 1024 });
    const context = canvas.getContext('2d')!;
    context.fillStyle = 'gray';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.filter = filter;
    for (const [x, y, width] of portraits) {
      context.drawImage(portrait, x, y, width, (width * portrait.height) / portrait.width);
    }
    return canvas.toDataURL('image/jpeg').split(',')[1]!;
  }, drawing);
  return Buffer.from(base64, 'base64');
}

export async function pickFromGallery(page: Page, photo: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from gallery');
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: photo });
}

export function getResultHeading(page: Page) {
  return page.getByRole('heading', { name: 'Where to focus' });
}
