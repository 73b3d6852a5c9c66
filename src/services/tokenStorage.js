import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'sessionToken';

// The app can run with the screen locked while a sound plays. The token never enters a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const createTokenStorage = () => ({
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
  clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
});
