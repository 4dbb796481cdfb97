import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

/** Holds `{ store, services, nativeViews }`. */
export const AppContext = createContext(null);

export function useAppStore(selector) {
  return useStore(useContext(AppContext).store, selector);
}

export function useActions() {
  return useAppStore((state) => state.actions);
}

export function useServices() {
  return useContext(AppContext).services;
}

export function useNativeViews() {
  return useContext(AppContext).nativeViews;
}

/** Returns undefined for a deleted routine. */
export function useRoutine(routineId) {
  return useAppStore((state) => state.routines.find(({ id }) => id === routineId));
}
