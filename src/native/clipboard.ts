import NativeClipboard from '@react-native-clipboard/clipboard';

import type {Clipboard} from '@sotto/lib/services/sharing';

export const clipboard: Clipboard = {
  copyText: async text => NativeClipboard.setString(text),
};
