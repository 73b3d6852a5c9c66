import { createStore } from 'zustand/vanilla';

export function createNetworkStore({ services: { network } }) {
  return createStore((set) => ({
    isOnline: true,
    start: () => network.subscribe((isOnline) => set({ isOnline })),
  }));
}
