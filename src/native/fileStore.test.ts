import {
  downloadFile,
  exists,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import {fileStore} from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  downloadFile: jest.fn(),
  exists: jest.fn(),
  mkdir: jest.fn(),
  writeFile: jest.fn(),
  unlink: jest.fn(),
}));

const BASE64_DATA = 'iVBORw0KGgo=';
const REQUEST = {
  url: 'https://sotto.example/account/export',
  headers: {Authorization: 'Bearer token'},
  fileName: 'export.json',
};

function mockDownloadStatus(statusCode: number) {
  jest.mocked(downloadFile).mockReturnValue({
    jobId: 1,
    promise: Promise.resolve({jobId: 1, statusCode, bytesWritten: 0}),
  });
}

it('resolves to the URI of the written file', async () => {
  const uri = await fileStore.writeFile(BASE64_DATA, 'sticker.png');

  expect(uri).toMatch(/^file:\/\/\/cache\/exports\/.+\/sticker\.png$/);
  expect(writeFile).toHaveBeenCalledWith(
    uri.replace('file://', ''),
    BASE64_DATA,
    'base64',
  );
});

it('gives two files with one name different paths', async () => {
  const firstUri = await fileStore.writeFile(BASE64_DATA, 'sticker.png');
  const secondUri = await fileStore.writeFile(BASE64_DATA, 'sticker.png');

  expect(secondUri).not.toBe(firstUri);
});

it('downloads with the headers of the request', async () => {
  mockDownloadStatus(200);

  const uri = await fileStore.downloadFile(REQUEST);

  expect(downloadFile).toHaveBeenCalledWith({
    fromUrl: REQUEST.url,
    headers: REQUEST.headers,
    toFile: uri.replace('file://', ''),
  });
});

it('rejects a download whose status is not 200', async () => {
  mockDownloadStatus(401);

  await expect(fileStore.downloadFile(REQUEST)).rejects.toThrow('got 401');
});

it('deletes only its own directory', async () => {
  jest.mocked(exists).mockResolvedValue(true);

  await fileStore.deleteFiles();

  expect(jest.mocked(unlink).mock.calls).toEqual([['/cache/exports']]);
});

it('deletes nothing when it has created no file', async () => {
  jest.mocked(exists).mockResolvedValue(false);

  await fileStore.deleteFiles();

  expect(unlink).not.toHaveBeenCalled();
});
