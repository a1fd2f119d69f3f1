import type {AdSlot} from '@sotto/lib/services/ads';

import type {ApiClient} from './client';

export function createBackendAdSlot(api: ApiClient): AdSlot {
  return {
    async load(kind) {
      const {ad} = await api.get(`/ads/${kind}`);
      return ad;
    },
    show: videoAd => api.post('/ads/rewards', {body: {adId: videoAd.id}}),
  };
}
