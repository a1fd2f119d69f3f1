import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

type SecretName = 'sessionToken' | 'encryptionKey';

/** Resolves to null if the secret does not exist, and rejects if the Keychain is locked. */
export async function readSecret(name: SecretName): Promise<string | null> {
  const credentials = await getGenericPassword({service: name});
  return credentials ? credentials.password : null;
}

export async function writeSecret(
  name: SecretName,
  value: string,
): Promise<void> {
  await setGenericPassword(name, value, {
    service: name,
    // Background tasks read secrets while the screen is locked. Backups must not carry them.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}

export async function deleteSecret(name: SecretName): Promise<void> {
  await resetGenericPassword({service: name});
}
