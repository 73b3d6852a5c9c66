import { createStore } from 'zustand/vanilla';

export const createSyncStore = () => createStore(() => ({}));
