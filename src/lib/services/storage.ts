/** Holds the session token. The entry point loads it, so reads are synchronous. */
export interface TokenStore {
  getToken(): string | null;
  setToken(token: string): Promise<void>;
  /** `getToken` returns null as soon as this is called. */
  clearToken(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
  removeItem(key: string): void;
  clear(): void;
}
