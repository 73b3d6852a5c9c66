import { createStore } from 'zustand/vanilla';

export const createChatStore = () => createStore(() => ({}));
