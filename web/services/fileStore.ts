import type {FileStore} from '@sotto/lib/services/files';

/** Reads the file name from a URI that the browser file store created. */
export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.indexOf('#') + 1));
}

/** Holds files in memory. Each URI is a blob URL whose fragment is the file name. */
export function createBrowserFileStore(): FileStore {
  const blobUrls = new Set<string>();

  function storeBlob(blob: Blob, fileName: string): string {
    const blobUrl = URL.createObjectURL(blob);
    blobUrls.add(blobUrl);
    return `${blobUrl}#${encodeURIComponent(fileName)}`;
  }

  return {
    async writeFile(base64Data, fileName) {
      const bytes = Uint8Array.from(atob(base64Data), character =>
        character.charCodeAt(0),
      );
      // A browser may append ".txt" to the name of a download that has no type.
      return storeBlob(
        new Blob([bytes], {type: 'application/octet-stream'}),
        fileName,
      );
    },
    async downloadFile({url, headers, fileName}) {
      const response = await fetch(url, {headers});
      if (response.status !== 200) {
        throw new Error(
          `Expected status 200 for fileName "${fileName}", got ${response.status}`,
        );
      }
      return storeBlob(await response.blob(), fileName);
    },
    async deleteFiles() {
      blobUrls.forEach(blobUrl => URL.revokeObjectURL(blobUrl));
      blobUrls.clear();
    },
  };
}
