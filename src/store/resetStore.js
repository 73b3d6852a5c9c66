import { createStore } from 'zustand/vanilla';

export function createResetStore({ services: { database }, stores }) {
  return createStore(() => ({
    /** Ends the session first, so that no pull restores what is being removed. */
    async deleteAllData({ includesAccount = false } = {}) {
      const { deleteAccount, signOut } = stores.accountStore.getState();
      await (includesAccount ? deleteAccount() : signOut());
      await stores.soundStore.getState().stopPlayback();
      await stores.settingsStore.getState().resetPreferences();
      await database.clearRecords();
      stores.noticeStore.getState().dismissNotice();
    },
  }));
}
