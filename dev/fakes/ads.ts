import {createBackendAdSlot} from '@sotto/lib/api/adSlot';
import type {AdSlot} from '@sotto/lib/services/ads';
import type {PhoneServices} from '@sotto/lib/services/services';

import {createFakeBilling} from './billing';
import type {FakeDevice} from './FakeDevice';

/** A loaded ad is one of those in dev/ads/. It comes through the server, which issues its reward. */
function createFakeAdSlot(device: FakeDevice, backendAdSlot: AdSlot): AdSlot {
  return {
    async load(kind) {
      device.appendRecord('adRequests', kind);
      switch (device.switches.ad) {
        case 'load':
          return backendAdSlot.load(kind);
        case 'none':
          return null;
        case 'fail':
          throw new Error('AdSlot.load failed: the ad switch is "fail"');
      }
    },
    show: backendAdSlot.show,
  };
}

export function createFakeAdServices(
  device: FakeDevice,
  {api, deviceStore}: Pick<PhoneServices, 'api' | 'deviceStore'>,
): Pick<PhoneServices, 'adSlot' | 'billing'> {
  if (device.switches.platform === 'ios') {
    return {adSlot: null, billing: null};
  }
  return {
    adSlot: createFakeAdSlot(device, createBackendAdSlot(api)),
    billing: createFakeBilling(device, deviceStore),
  };
}
