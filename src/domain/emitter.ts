export type Unsubscribe = () => void;

export interface Emitter<Payload> {
	readonly emit: (payload: Payload) => void;
	readonly subscribe: (listener: (payload: Payload) => void) => Unsubscribe;
}

/** With `onListenerError`, a listener that throws affects neither the caller nor other listeners. */
export function createEmitter<Payload>(
	onListenerError?: (error: unknown) => void,
): Emitter<Payload> {
	const listeners = new Set<(payload: Payload) => void>();
	return {
		emit(payload) {
			for (const listener of [...listeners]) {
				try {
					listener(payload);
				} catch (error) {
					if (!onListenerError) throw error;
					onListenerError(error);
				}
			}
		},
		subscribe(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
	};
}
