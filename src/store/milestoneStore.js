import { createStore } from 'zustand/vanilla';

export function createMilestoneStore({ services: { database }, stores }) {
  async function findStoredMilestone({ id, childId }) {
    const milestones = await database.listRecords('milestones', { childId });
    return milestones.find((milestone) => milestone.id === id);
  }

  return createStore(() => ({
    /**
     * Applies a form's `changes` to the stored version of `milestone`, which sync may have updated
     * since the form opened. Without a stored version, it creates one.
     */
    async saveMilestone(milestone, changes) {
      if (milestone.isBirth && changes.date) {
        await stores.childStore
          .getState()
          .updateChild(milestone.childId, { birthDate: changes.date });
      }
      // A deletion on another phone has also deleted the photo file on this one.
      const baseMilestone = (await findStoredMilestone(milestone)) ?? {
        ...milestone,
        localPhotoPath: null,
      };
      const { title, note, ...fields } = { ...baseMilestone, ...changes };
      return database.saveRecord('milestones', {
        ...fields,
        title: title.trim(),
        note: note?.trim() || null,
      });
    },

    async deleteMilestone(milestone) {
      if (milestone.isBirth) {
        throw new Error(`milestone ${milestone.id} has isBirth and cannot be deleted`);
      }
      await database.deleteRecords('milestones', [milestone]);
    },
  }));
}
