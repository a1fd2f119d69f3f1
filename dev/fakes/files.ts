import type {FileStore, Gallery} from '@sotto/lib/services/files';

import type {FakeDevice} from './FakeDevice';

export function createFakeGallery(device: FakeDevice): Gallery {
  return {
    async saveImage(uri) {
      if (device.switches.galleryPermission === 'denied') {
        return 'denied';
      }
      device.appendRecord('savedImageUris', uri);
      return 'saved';
    },
  };
}

/** Tracks URIs only, and reads no content. */
export function createFakeFileStore(device: FakeDevice): FileStore {
  async function createFile(fileName: string): Promise<string> {
    const uri = `file:///temporary/${fileName}`;
    device.appendRecord('temporaryFileUris', uri);
    return uri;
  }

  return {
    writeFile: (_base64Data, fileName) => createFile(fileName),
    downloadFile: ({fileName}) => createFile(fileName),
    deleteFiles: async () => device.setRecords({temporaryFileUris: []}),
  };
}
