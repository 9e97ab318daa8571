import type { Unsubscribe } from '@/domain/emitter';

/** `inactive` is iOS only: the app is visible behind a system prompt or in the app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
	readonly getState: () => LifecycleState;
	readonly subscribe: (listener: (state: LifecycleState) => void) => Unsubscribe;
	/** While subscribed, the most recent listener replaces the system back action. */
	readonly interceptBackAction: (listener: () => void) => Unsubscribe;
}
