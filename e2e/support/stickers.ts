import {readFile} from 'node:fs/promises';

import type {Page} from '@playwright/test';

import {getButton} from './locators';

// Byte offsets of the fields of a PNG file's IHDR chunk.
const WIDTH_OFFSET = 16;
const HEIGHT_OFFSET = 20;

/** Presses Save PNG in the studio, and resolves to the content of the saved file. */
export async function saveStickerFile(page: Page): Promise<Buffer> {
  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Save PNG').click();
  const download = await downloadPromise;
  return readFile(await download.path());
}

export function getPngSize(png: Buffer): {width: number; height: number} {
  return {
    width: png.readUInt32BE(WIDTH_OFFSET),
    height: png.readUInt32BE(HEIGHT_OFFSET),
  };
}
