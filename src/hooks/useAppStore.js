import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

/** Subscribes to `selector(state)` of the named store. The result must be a stable reference. */
export const useAppStore = (storeName, selector) =>
  useStore(useContext(StoresContext)[storeName], selector);
