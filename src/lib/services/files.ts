export interface Gallery {
  /** Requests the permission that this OS version needs, then saves the PNG file. */
  saveImage(uri: string): Promise<'saved' | 'denied'>;
}

interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** Temporary files. Each method that creates a file resolves to its URI. */
export interface FileStore {
  writeFile(base64Data: string, fileName: string): Promise<string>;
  /** Streams a response to disk. Rejects unless the status is 200. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Deletes every file that this store has created. */
  deleteFiles(): Promise<void>;
}
