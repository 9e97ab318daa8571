import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Holds state of the simulated phone in `localStorage`, so that it survives a reload. */
export function createPersistedStore<State extends object>(
	name: string,
	initialState: State,
): StoreApi<State> {
	return createStore<State>()(persist(() => initialState, { name: `daymark-device:${name}` }));
}
