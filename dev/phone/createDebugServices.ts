import {NativeModules, Platform} from 'react-native';

import type {PhoneServices} from '@sotto/lib/services/services';
import {createNativeServices} from '@sotto/native/createNativeServices';

import {createFakeAdServices} from '../fakes/ads';
import {FakeDevice} from '../fakes/FakeDevice';

const SERVER_PORT = 8000;

/** The development server runs on Metro's host, whose address differs for each kind of device. */
function getServerUrl(): string {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname}:${SERVER_PORT}`;
}

/** The native services, with fake ads, billing and crash reports. */
export async function createDebugServices(): Promise<PhoneServices> {
  const services = await createNativeServices(getServerUrl());
  const device = new FakeDevice({
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
  });

  return {
    ...services,
    ...createFakeAdServices(device, services),
    crashReporter: {recordError: console.error},
  };
}
