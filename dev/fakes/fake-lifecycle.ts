import { createEmitter } from '@/domain/emitter';
import type { AppLifecycle, LifecycleState } from '@/platform/app-lifecycle';

export interface FakeLifecycle extends AppLifecycle {
	readonly setState: (state: LifecycleState) => void;
	readonly getBackInterceptor: () => (() => void) | undefined;
}

export function createFakeLifecycle(): FakeLifecycle {
	const transitions = createEmitter<LifecycleState>();
	const backListeners = new Set<() => void>();
	let currentState: LifecycleState = 'active';
	return {
		getState: () => currentState,
		subscribe: transitions.subscribe,
		interceptBackAction(listener) {
			backListeners.add(listener);
			return () => void backListeners.delete(listener);
		},
		setState(state) {
			if (state === currentState) return;
			currentState = state;
			transitions.emit(state);
		},
		getBackInterceptor: () => [...backListeners].at(-1),
	};
}
