import {Platform} from 'react-native';

/** Makes `Platform` report `os`, whichever Jest project runs the test. */
export function mockPlatform(os: 'android' | 'ios', version?: number): void {
  jest.replaceProperty(Platform, 'OS', os);
  Object.defineProperty(Platform, 'Version', {value: version});
}
