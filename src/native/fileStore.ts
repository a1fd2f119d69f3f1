import * as FileSystem from '@dr.pogodin/react-native-fs';
import {nanoid} from 'nanoid';

import type {FileStore} from '@sotto/lib/services/files';

// On Android, react-native-share can share private files only from the cache directory.
const ROOT_DIRECTORY = `${FileSystem.CachesDirectoryPath}/exports`;

/** Each file gets its own directory, so that it never overwrites one that another app is reading. */
async function createFilePath(fileName: string): Promise<string> {
  const directory = `${ROOT_DIRECTORY}/${nanoid()}`;
  await FileSystem.mkdir(directory);
  return `${directory}/${fileName}`;
}

export const fileStore: FileStore = {
  async writeFile(base64Data, fileName) {
    const path = await createFilePath(fileName);
    await FileSystem.writeFile(path, base64Data, 'base64');
    return `file://${path}`;
  },

  async downloadFile({url, headers, fileName}) {
    const path = await createFilePath(fileName);
    const download = FileSystem.downloadFile({
      fromUrl: url,
      headers,
      toFile: path,
    });
    const {statusCode} = await download.promise;
    if (statusCode !== 200) {
      throw new Error(`Download status must be 200, got ${statusCode}`);
    }
    return `file://${path}`;
  },

  async deleteFiles() {
    if (await FileSystem.exists(ROOT_DIRECTORY)) {
      await FileSystem.unlink(ROOT_DIRECTORY);
    }
  },
};
