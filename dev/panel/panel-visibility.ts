import { createStore } from 'zustand/vanilla';

const wideWindowQuery = matchMedia('(min-width: 840px)');

export const panelVisibilityStore = createStore(() => ({ isOpen: wideWindowQuery.matches }));

export function setPanelOpen(isOpen: boolean): void {
	panelVisibilityStore.setState({ isOpen });
}

wideWindowQuery.addEventListener('change', ({ matches }) => setPanelOpen(matches));
