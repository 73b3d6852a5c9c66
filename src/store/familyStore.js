import { createStore } from 'zustand/vanilla';

/** The family's members and invitations. Every action needs the server and rejects without it. */
export function createFamilyStore({ services: { api }, stores }) {
  const syncRecords = () => stores.syncStore.getState().syncRecords();

  // The server has already changed the family. If this cycle fails, the next one applies the change.
  const applyFamilyChange = () => syncRecords().catch(() => {});

  const store = createStore((set, get) => ({
    // Null until loaded.
    members: null,

    async refreshMembers() {
      const { data } = await api.get('/family');
      set({ members: data.members });
    },

    /** Resolves to `{ code, expiresAt }`. */
    async createInvitation() {
      const { data } = await api.post('/family/invitations', {});
      return data;
    },

    /** Resolves to `{ inviterEmail, childMatches }`, and does not use up the code. */
    async previewInvitation(code) {
      await syncRecords();
      const { data } = await api.post('/family/invitations/preview', { code });
      return data;
    },

    /** Empties the queue first, so that the server moves every record of this phone. */
    async joinFamily({ code, childMerges }) {
      await syncRecords();
      await api.post('/family/members', { code, childMerges });
      await applyFamilyChange();
    },

    async removeMember(memberId) {
      await api.delete(`/family/members/${memberId}`);
      set({ members: get().members.filter((member) => member.id !== memberId) });
    },

    /** Uploads this phone's photos and records first, because leaving removes them from it. */
    async leaveFamily() {
      const { id } = get().members.find((member) => member.isCurrentAccount);
      await stores.syncStore.getState().syncPhotos();
      await syncRecords();
      await api.delete(`/family/members/${id}`);
      await applyFamilyChange();
    },
  }));

  stores.accountStore.subscribe(() => store.setState({ members: null }));
  return store;
}
