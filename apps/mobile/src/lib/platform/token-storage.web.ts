import { TOKEN_KEY, type TokenStorage } from './token-storage.types';

// The server's content security policy keeps scripts from other origins away from this storage.
export const tokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
