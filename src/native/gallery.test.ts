import {PermissionsAndroid} from 'react-native';

import {
  CameraRoll,
  iosRequestAddOnlyGalleryPermission,
} from '@react-native-camera-roll/camera-roll';

import {mockPlatform} from '../../test/mockPlatform';
import {gallery} from './gallery';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: {saveAsset: jest.fn()},
  iosRequestAddOnlyGalleryPermission: jest.fn(),
}));

const URI = 'file:///cache/sticker.png';
const saveAsset = jest.mocked(CameraRoll.saveAsset);
const requestIosPermission = jest.mocked(iosRequestAddOnlyGalleryPermission);

function mockAndroidPermission(status) {
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(status);
}

describe('on Android', () => {
  it('requests no permission from API 29', async () => {
    mockPlatform('android', 29);
    const requestPermission = mockAndroidPermission('denied');

    await expect(gallery.saveImage(URI)).resolves.toBe('saved');
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('saves on API 28 once storage permission is granted', async () => {
    mockPlatform('android', 28);
    mockAndroidPermission('granted');

    await gallery.saveImage(URI);

    expect(saveAsset).toHaveBeenCalledWith(URI, {type: 'photo'});
  });

  it('saves nothing on API 28 when storage permission is denied', async () => {
    mockPlatform('android', 28);
    mockAndroidPermission('never_ask_again');

    await expect(gallery.saveImage(URI)).resolves.toBe('denied');
    expect(saveAsset).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    mockPlatform('ios');
    requestIosPermission.mockResolvedValue('granted');
  });

  it('saves nothing when add-only access is denied', async () => {
    requestIosPermission.mockResolvedValue('denied');

    await expect(gallery.saveImage(URI)).resolves.toBe('denied');
    expect(saveAsset).not.toHaveBeenCalled();
  });

  it('succeeds when the saved photo cannot be read back', async () => {
    saveAsset.mockRejectedValueOnce({
      code: 'E_UNABLE_TO_SAVE',
      domain: 'RCTErrorDomain',
    });

    await expect(gallery.saveImage(URI)).resolves.toBe('saved');
  });

  it('rejects when Photos fails to save', async () => {
    const error = {code: 'E_UNABLE_TO_SAVE', domain: 'PHPhotosErrorDomain'};
    saveAsset.mockRejectedValueOnce(error);

    await expect(gallery.saveImage(URI)).rejects.toBe(error);
  });
});
