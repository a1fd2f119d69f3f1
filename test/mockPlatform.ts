import {Platform} from 'react-native';

/** Makes `Platform` report `os` until the test ends, whichever Jest project runs it. */
export function mockPlatform(os: 'android' | 'ios', version?: number): void {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
