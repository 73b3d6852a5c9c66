import { createStore } from 'zustand/vanilla';

export const createAccountStore = () =>
  createStore(() => ({ account: null, isSignedIn: false, async signOut() {} }));
