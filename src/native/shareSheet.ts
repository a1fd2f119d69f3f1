import Share from 'react-native-share';

import type {ShareSheet} from '@sotto/lib/services/sharing';

export const shareSheet: ShareSheet = {
  async shareLink(url) {
    await Share.open({url, failOnCancel: false});
  },
  async shareFile({uri, mimeType}) {
    await Share.open({url: uri, type: mimeType, failOnCancel: false});
  },
};
