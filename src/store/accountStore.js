import { createStore } from 'zustand/vanilla';

const SIGNED_OUT_STATE = {
  account: null,
  isSignedIn: false,
  // The address of a session that ended without a sign-out.
  expiredEmail: null,
  shouldOpenSignIn: false,
};

const formatAuthorization = (token) => `Bearer ${token}`;
const createSessionConfig = (token) => ({ headers: { Authorization: formatAuthorization(token) } });

/** The session. Only a sign-out or a 401 ends it; a network failure never does. */
export function createAccountStore({ services: { api, database, locale, tokenStorage }, stores }) {
  let token = null;

  const getSyncStore = () => stores.syncStore.getState();

  // Signing out must work offline. A token that cannot be revoked is discarded and expires unused.
  function revokeSession(revokedToken) {
    api.delete('/auth/session', createSessionConfig(revokedToken)).catch(() => {});
  }

  async function clearSession() {
    await database.removeValue('account');
    token = null;
    store.setState(SIGNED_OUT_STATE);
    await getSyncStore().resetSync();
    await tokenStorage.clearToken();
  }

  /** Keeps the records, the queue and the cursors, so that the next sign-in resumes the sync. */
  async function expireSession() {
    token = null;
    const expiredEmail = store.getState().account.email;
    store.setState({ ...SIGNED_OUT_STATE, expiredEmail, shouldOpenSignIn: true });
    await tokenStorage.clearToken();
  }

  const store = createStore((set, get) => ({
    ...SIGNED_OUT_STATE,

    async load() {
      const account = await database.readValue('account');
      try {
        // The iOS Keychain survives a reinstall, and the stored account does not.
        if (account) token = await tokenStorage.getToken();
        else await tokenStorage.clearToken();
      } catch {
        // An unavailable keystore must not stop the launch: the log works without a session.
      }
      if (account) set(token ? { account, isSignedIn: true } : { expiredEmail: account.email });
    },

    async requestCode(email) {
      await api.post('/auth/code', { email });
    },

    /**
     * Exchanges the code for a session, which `startSession` or `discardSession` then takes.
     * `session.replacesRecords` is true when starting it removes another family's records.
     */
    async verifyCode({ email, code }) {
      const { timeZone } = locale.getDefaults();
      const { data } = await api.post('/auth/verify', { email, code, timeZone });
      const { data: family } = await api.get('/family', createSessionConfig(data.token));
      const replacesRecords = await getSyncStore().holdsOtherFamily(family);
      return { email, token: data.token, familyId: family.familyId, replacesRecords };
    },

    async startSession(session) {
      const account = { email: session.email, familyId: session.familyId };
      if (session.replacesRecords) await getSyncStore().replaceFamily(session.familyId);
      await tokenStorage.setToken(session.token);
      await database.writeValue('account', account);
      token = session.token;
      set({ ...SIGNED_OUT_STATE, account, isSignedIn: true });
    },

    discardSession: (session) => revokeSession(session.token),

    async updateFamilyId(familyId) {
      if (!get().account || get().account.familyId === familyId) return;
      const account = { ...get().account, familyId };
      set({ account });
      await database.writeValue('account', account);
    },

    acknowledgeSignInPrompt: () => set({ shouldOpenSignIn: false }),

    /** Keeps the records on the phone and clears the sync cursors. */
    async signOut() {
      const revokedToken = token;
      await clearSession();
      if (revokedToken) revokeSession(revokedToken);
    },

    async deleteAccount() {
      await api.delete('/account');
      await clearSession();
    },
  }));

  api.interceptors.request.use((config) => {
    if (token && !config.headers.has('Authorization')) {
      config.headers.set('Authorization', formatAuthorization(token));
    }
    return config;
  });

  api.interceptors.response.use(undefined, async (error) => {
    // A late 401 for an earlier token must not end the current session.
    const isCurrentToken =
      error.config?.headers.get('Authorization') === formatAuthorization(token);
    if (error.response?.status === 401 && isCurrentToken) await expireSession();
    throw error;
  });

  return store;
}
