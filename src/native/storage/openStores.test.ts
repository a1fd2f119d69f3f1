import {mkdir} from '@dr.pogodin/react-native-fs';
import {getGenericPassword, setGenericPassword} from 'react-native-keychain';
import {createMMKV} from 'react-native-mmkv';

import {openStores} from './openStores';

const mockSecrets = new Map<string, string>();
const mockStoreFiles = new Map<string, Map<string, string>>();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock'},
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'noAuthentication'},
  getGenericPassword: jest.fn(
    async ({service}) =>
      mockSecrets.has(service) && {password: mockSecrets.get(service)},
  ),
  setGenericPassword: jest.fn(async (_username, password, {service}) =>
    mockSecrets.set(service, password),
  ),
  resetGenericPassword: jest.fn(async ({service}) =>
    mockSecrets.delete(service),
  ),
}));

jest.mock('react-native-mmkv', () => ({
  existsMMKV: (id: string) => mockStoreFiles.has(id),
  deleteMMKV: (id: string) => mockStoreFiles.delete(id),
  createMMKV: jest.fn(({id}) => {
    const values = mockStoreFiles.get(id) ?? new Map();
    mockStoreFiles.set(id, values);
    return {
      getString: (key: string) => values.get(key),
      set: (key: string, value: string) => values.set(key, value),
      clearAll: () => values.clear(),
    };
  }),
}));

async function openSignedInStores() {
  const stores = await openStores();
  await stores.tokenStore.setToken('token');
  stores.accountStore.setItem('draft', 'Dune');
  stores.deviceStore.setItem('theme', 'dark');
  return stores;
}

beforeEach(() => {
  mockSecrets.clear();
  mockStoreFiles.clear();
});

it('keeps the token and the data across a restart', async () => {
  await openSignedInStores();

  const {tokenStore, accountStore} = await openStores();

  expect(tokenStore.getToken()).toBe('token');
  expect(accountStore.getItem('draft')).toBe('Dune');
});

it.each(['device', 'account'])(
  'encrypts the %s store with a 32-byte key from the Keychain',
  async id => {
    await openStores();

    const encryptionKey = mockSecrets.get('encryptionKey');
    expect(encryptionKey).toMatch(/^[\w-]{32}$/);
    expect(createMMKV).toHaveBeenCalledWith({
      id,
      encryptionKey,
      encryptionType: 'AES-256',
    });
  },
);

it('excludes the stores from backups', async () => {
  await openStores();

  expect(mkdir).toHaveBeenCalledWith('/documents/mmkv', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('keeps the token readable while the screen is locked', async () => {
  await openSignedInStores();

  expect(setGenericPassword).toHaveBeenLastCalledWith('sessionToken', 'token', {
    service: 'sessionToken',
    accessible: 'afterFirstUnlock',
    storage: 'noAuthentication',
  });
});

it('is signed out after a reinstall that kept the Keychain', async () => {
  await openSignedInStores();
  mockStoreFiles.clear();

  const {tokenStore} = await openStores();

  expect(tokenStore.getToken()).toBeNull();
});

it('discards data whose encryption key is lost', async () => {
  await openSignedInStores();
  mockSecrets.clear();

  const {accountStore} = await openStores();

  expect(accountStore.getItem('draft')).toBeNull();
});

it('starts signed out when the Android Keystore has lost its key', async () => {
  await openSignedInStores();
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(
      new Error('Decryption failed: Authentication tag verification failed.'),
    );

  const {tokenStore} = await openStores();

  expect(tokenStore.getToken()).toBeNull();
});

it('loses nothing to a launch while the Keychain is locked', async () => {
  await openSignedInStores();
  jest
    .mocked(getGenericPassword)
    .mockRejectedValueOnce(new Error('User interaction is not allowed.'));
  await expect(openStores()).rejects.toThrow('not allowed');

  const {tokenStore, accountStore} = await openStores();

  expect(tokenStore.getToken()).toBe('token');
  expect(accountStore.getItem('draft')).toBe('Dune');
});

it('has no token as soon as clearToken is called', async () => {
  const {tokenStore} = await openSignedInStores();

  tokenStore.clearToken();

  expect(tokenStore.getToken()).toBeNull();
});

it('stays signed out across a restart', async () => {
  const stores = await openSignedInStores();
  await stores.tokenStore.clearToken();

  const {tokenStore} = await openStores();

  expect(tokenStore.getToken()).toBeNull();
});

it('keeps the device store when the account store is cleared', async () => {
  const {accountStore, deviceStore} = await openSignedInStores();

  accountStore.clear();

  expect(deviceStore.getItem('theme')).toBe('dark');
});
