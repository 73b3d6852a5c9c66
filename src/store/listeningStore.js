import { createStore } from 'zustand/vanilla';

export const createListeningStore = () => createStore(() => ({}));
