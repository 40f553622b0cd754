import { TOKEN_STORAGE_KEY } from './storedSession';

export const tokenStorage = {
  getToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  setToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  removeToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
