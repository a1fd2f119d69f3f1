import type {Clipboard} from '@sotto/lib/services/sharing';

export const browserClipboard: Clipboard = {
  copyText: text => navigator.clipboard.writeText(text),
};
