/** Holds the session token. `readToken` rejects while the storage is locked. */
export type TokenStorage = {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
};

export const TOKEN_KEY = 'fernday.sessionToken';
