import { useAppStore } from './useAppStore.js';

/** Returns undefined once the child is deleted, which another phone can do at any time. */
export const useChild = (childId) =>
  useAppStore('childStore', (state) => state.children.find((child) => child.id === childId));

export function useActiveChild() {
  const activeChildId = useAppStore('settingsStore', (state) => state.settings.activeChildId);
  const visibleChildren = useAppStore('childStore', (state) => state.visibleChildren);
  return visibleChildren.find((child) => child.id === activeChildId) ?? visibleChildren[0];
}
