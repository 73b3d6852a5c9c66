import { createStore } from 'zustand/vanilla';

export const createTransferStore = () => createStore(() => ({}));
