import type { KeyValueStorage, TokenStorage } from '../../services/types';

const CREDENTIALS_KEY = 'credentials';

export const browserKeyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, localStorage.getItem(key)])),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(key)),
  getAllKeys: async () => Object.keys(localStorage),
};

export const browserTokenStorage: TokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null'),
  save: async credentials =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: async () => {
    localStorage.removeItem(CREDENTIALS_KEY);
    // The next session would read the last screen's address as a deep link.
    window.history.replaceState(null, '', '/');
  },
};
