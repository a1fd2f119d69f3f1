export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface SharedFile {
  uri: string;
  mimeType: 'image/png' | 'application/json';
}

/** The system share sheet. Dismissing it is not an error. */
export interface ShareSheet {
  shareLink(url: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}
