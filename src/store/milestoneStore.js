import { createStore } from 'zustand/vanilla';

export const createMilestoneStore = () => createStore(() => ({}));
