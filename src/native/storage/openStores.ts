import {DocumentDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {nanoid} from 'nanoid';
import {createMMKV, deleteMMKV, existsMMKV} from 'react-native-mmkv';

import type {KeyValueStore, TokenStore} from '@sotto/lib/services/storage';

import {deleteSecret, readSecret, writeSecret} from './keychain';
import {loadTokenStore} from './tokenStore';

interface Stores {
  tokenStore: TokenStore;
  deviceStore: KeyValueStore;
  accountStore: KeyValueStore;
}

const MMKV_DEFAULT_DIRECTORY = `${DocumentDirectoryPath}/mmkv`;
const DEVICE_STORE_ID = 'device';
const ACCOUNT_STORE_ID = 'account';
const ENCRYPTION_KEY_LENGTH = 32;

function openKeyValueStore(id: string, encryptionKey: string): KeyValueStore {
  const mmkv = createMMKV({id, encryptionKey, encryptionType: 'AES-256'});
  return {
    getItem: key => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: key => mmkv.remove(key),
    clear: () => mmkv.clearAll(),
  };
}

async function loadEncryptionKey(): Promise<string> {
  const storedKey = await readSecret('encryptionKey');
  if (storedKey !== null && existsMMKV(DEVICE_STORE_ID)) {
    return storedKey;
  }

  // A key without files is a reinstall, which the iOS Keychain outlives: its session must not resume.
  // Files without a key cannot be decrypted.
  await deleteSecret('sessionToken');
  deleteMMKV(DEVICE_STORE_ID);
  deleteMMKV(ACCOUNT_STORE_ID);

  const newKey = nanoid(ENCRYPTION_KEY_LENGTH);
  await writeSecret('encryptionKey', newKey);
  return newKey;
}

/** Rejects, and changes nothing, before the first unlock after a reboot. */
export async function openStores(): Promise<Stores> {
  const encryptionKey = await loadEncryptionKey();
  await mkdir(MMKV_DEFAULT_DIRECTORY, {NSURLIsExcludedFromBackupKey: true});

  return {
    tokenStore: await loadTokenStore(),
    deviceStore: openKeyValueStore(DEVICE_STORE_ID, encryptionKey),
    accountStore: openKeyValueStore(ACCOUNT_STORE_ID, encryptionKey),
  };
}
