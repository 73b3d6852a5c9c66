import { createStore } from 'zustand/vanilla';

export const createCryStore = () => createStore(() => ({}));
