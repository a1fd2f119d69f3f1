import type {Gallery} from '@sotto/lib/services/files';

import {getFileName} from './fileStore';

/** Saves an image as a download. */
export const browserGallery: Gallery = {
  async saveImage(uri) {
    const anchor = document.createElement('a');
    anchor.href = uri;
    anchor.download = getFileName(uri);
    anchor.click();
    return 'saved';
  },
};
