const TOKEN_KEY = 'dev/sessionToken';

/** AsyncStorage's interface over the Map `values`. */
export const createFakeKeyValueStorage = (values = new Map()) => ({
  values,
  getAllKeys: async () => [...values.keys()],
  getItem: async (key) => values.get(key) ?? null,
  async setItem(key, text) {
    values.set(key, text);
  },
  async removeItem(key) {
    values.delete(key);
  },
});

export const createFakeTokenStorage = (keyValueStorage) => ({
  getToken: () => keyValueStorage.getItem(TOKEN_KEY),
  setToken: (token) => keyValueStorage.setItem(TOKEN_KEY, token),
  clearToken: () => keyValueStorage.removeItem(TOKEN_KEY),
});
