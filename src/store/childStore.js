import { createStore } from 'zustand/vanilla';
import { createBirthMilestone } from '../domain/birthMilestone.js';

/** Another phone can archive or delete the last visible child; the archived ones then show. */
function selectVisibleChildren(children) {
  const unarchivedChildren = children.filter((child) => !child.archived);
  return unarchivedChildren.length > 0 ? unarchivedChildren : children;
}

export function createChildStore({ services: { database, clock, createId }, stores }) {
  async function saveBirthMilestone(child) {
    const milestones = await database.listRecords('milestones', { childId: child.id });
    const storedMilestone = milestones.find((milestone) => milestone.isBirth);
    if (storedMilestone?.date === child.birthDate) return;
    const milestone = storedMilestone ?? createBirthMilestone(child);
    await database.saveRecord('milestones', { ...milestone, date: child.birthDate });
  }

  const store = createStore((set, get) => {
    function getChild(childId) {
      const child = get().children.find(({ id }) => id === childId);
      if (!child) throw new Error(`childId ${childId} does not exist`);
      return child;
    }

    function assertRemovable(childId) {
      if (!get().canRemoveChild(childId)) {
        throw new Error(`childId ${childId} is the last visible child`);
      }
    }

    return {
      children: [],
      visibleChildren: [],

      async load() {
        const children = await database.listRecords('children');
        set({ children, visibleChildren: selectVisibleChildren(children) });
      },

      /** A form passes the same `id` on each attempt, so a retry creates no second child. */
      async addChild({ id = createId(), name, birthDate, sex = 'unspecified', localPhotoPath }) {
        const child = await database.saveRecord('children', {
          id,
          name: name.trim(),
          birthDate,
          sex,
          localPhotoPath,
          archived: false,
          createdAt: clock.now().toISOString(),
        });
        await saveBirthMilestone(child);
        await get().selectChild(child.id);
        return child;
      },

      async updateChild(childId, changes) {
        if (changes.archived) assertRemovable(childId);
        const child = await database.saveRecord('children', { ...getChild(childId), ...changes });
        if (changes.birthDate) await saveBirthMilestone(child);
        return child;
      },

      async deleteChild(childId) {
        assertRemovable(childId);
        await database.deleteRecords('children', [getChild(childId)]);
      },

      canRemoveChild: (childId) => get().visibleChildren.some((child) => child.id !== childId),

      selectChild: (childId) =>
        stores.settingsStore.getState().updateSettings({ activeChildId: childId }),
    };
  });

  database.subscribe(async ({ collection }) => {
    if (collection === 'children') await store.getState().load();
  });
  return store;
}
