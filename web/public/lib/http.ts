const TIMEOUT_MS = 15_000;

// `AbortSignal.timeout` requires Safari 16.
export function fetchWithTimeout(
  path: string,
  options?: RequestInit,
): Promise<Response> {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), TIMEOUT_MS);
  return fetch(path, {...options, signal: controller.signal});
}

/** Resolves to null for status 404, and rejects for any other failure. */
export async function fetchResource(path: string): Promise<Response | null> {
  const response = await fetchWithTimeout(path);
  if (response.status === 404) {
    return null;
  }
  if (!response.ok) {
    throw new Error(`Expected status 200 or 404, got ${response.status}`);
  }
  return response;
}
