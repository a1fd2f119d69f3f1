import type {ViewInstance} from 'react-native';

import {captureRef} from 'react-native-view-shot';

import type {FileStore, Gallery} from '@sotto/lib/services/files';
import type {ShareSheet} from '@sotto/lib/services/sharing';

import {EXPORT_SIZE_PX} from './canvas';

async function createPngFile(
  view: ViewInstance,
  fileStore: FileStore,
): Promise<string> {
  const base64Data = await captureRef(view, {
    format: 'png',
    result: 'base64',
    sizeUnit: 'px',
    ...EXPORT_SIZE_PX,
  });
  return fileStore.writeFile(base64Data, `sotto-sticker-${Date.now()}.png`);
}

export async function saveSticker(
  view: ViewInstance,
  fileStore: FileStore,
  gallery: Gallery,
): ReturnType<Gallery['saveImage']> {
  try {
    return await gallery.saveImage(await createPngFile(view, fileStore));
  } finally {
    await fileStore.deleteFiles();
  }
}

/** The receiving app may read the file after the share sheet closes, so the next export deletes it. */
export async function shareSticker(
  view: ViewInstance,
  fileStore: FileStore,
  shareSheet: ShareSheet,
): Promise<void> {
  await fileStore.deleteFiles();
  await shareSheet.shareFile({
    uri: await createPngFile(view, fileStore),
    mimeType: 'image/png',
  });
}
