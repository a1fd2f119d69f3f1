import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

type SecretName = 'sessionToken' | 'encryptionKey';

/**
 * When Android's Keystore loses a key, the library generates another, which can never decrypt
 * the stored secret. The error's code is the same as for a temporary failure.
 */
function isWrongKeyError(error: unknown): boolean {
  return (
    error instanceof Error &&
    error.message.includes('Authentication tag verification failed')
  );
}

/** Resolves to null if the secret is missing or unrecoverable, and rejects if the Keychain is locked. */
export async function readSecret(name: SecretName): Promise<string | null> {
  try {
    const credentials = await getGenericPassword({service: name});
    return credentials ? credentials.password : null;
  } catch (error) {
    if (isWrongKeyError(error)) {
      return null;
    }
    throw error;
  }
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
