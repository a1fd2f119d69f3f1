const MIN_HANDLE_LENGTH = 3;
const MAX_HANDLE_LENGTH = 20;

type HandleError = 'invalidCharacters' | 'tooShort' | 'tooLong';

export function normalizeHandle(text: string): string {
  return text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
}

export function findHandleError(handle: string): HandleError | null {
  if (/[^a-z0-9_]/.test(handle)) {
    return 'invalidCharacters';
  }
  if (handle.length < MIN_HANDLE_LENGTH) {
    return 'tooShort';
  }
  return handle.length > MAX_HANDLE_LENGTH ? 'tooLong' : null;
}
