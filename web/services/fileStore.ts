import type {FileStore} from '@sotto/lib/services/files';

/** Reads the file name from a URI that the browser file store created. */
export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.indexOf('#') + 1));
}

/** Holds files in memory. Each URI is a blob URL whose fragment is the file name. */
export function createBrowserFileStore(): FileStore {
  const blobUrls = new Set<string>();

  async function storeResponse(
    response: Response,
    fileName: string,
  ): Promise<string> {
    if (response.status !== 200) {
      throw new Error(
        `Expected status 200 for fileName "${fileName}", got ${response.status}`,
      );
    }
    const blobUrl = URL.createObjectURL(await response.blob());
    blobUrls.add(blobUrl);
    return `${blobUrl}#${encodeURIComponent(fileName)}`;
  }

  return {
    async moveFile(uri, fileName) {
      return storeResponse(await fetch(uri), fileName);
    },
    async downloadFile({url, headers, fileName}) {
      return storeResponse(await fetch(url, {headers}), fileName);
    },
    async deleteFiles() {
      blobUrls.forEach(blobUrl => URL.revokeObjectURL(blobUrl));
      blobUrls.clear();
    },
  };
}
