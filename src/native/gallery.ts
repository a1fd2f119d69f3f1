import {PermissionsAndroid, Platform} from 'react-native';

import {
  CameraRoll,
  iosRequestAddOnlyGalleryPermission,
} from '@react-native-camera-roll/camera-roll';

import type {Gallery} from '@sotto/lib/services/files';

const SCOPED_STORAGE_API_LEVEL = 29;

async function requestSavePermission(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    const status = await iosRequestAddOnlyGalleryPermission();
    return status === 'granted' || status === 'limited';
  }
  if (Platform.Version >= SCOPED_STORAGE_API_LEVEL) {
    return true;
  }
  const status = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.WRITE_EXTERNAL_STORAGE,
  );
  return status === PermissionsAndroid.RESULTS.GRANTED;
}

/**
 * On iOS, CameraRoll reads the photo back after saving it, which add-only access forbids.
 * That rejection has React Native's default `domain`. A failed save has the domain of its NSError.
 */
function isReadBackError(error: unknown): boolean {
  return (
    error instanceof Object &&
    'code' in error &&
    error.code === 'E_UNABLE_TO_SAVE' &&
    'domain' in error &&
    error.domain === 'RCTErrorDomain'
  );
}

export const gallery: Gallery = {
  async saveImage(uri) {
    if (!(await requestSavePermission())) {
      return 'denied';
    }
    try {
      await CameraRoll.saveAsset(uri, {type: 'photo'});
    } catch (error) {
      if (!isReadBackError(error)) {
        throw error;
      }
    }
    return 'saved';
  },
};
