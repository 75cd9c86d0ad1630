const KEY = 'keychain';

export const keychain = {
  readSecret: async () => localStorage.getItem(KEY),
  writeSecret: async secret => localStorage.setItem(KEY, secret),
  deleteSecret: async () => localStorage.removeItem(KEY),
};
