import type { Unsubscribe } from '@/domain/emitter';
import type { AppLifecycle, LifecycleState } from '@/platform/app-lifecycle';

import { PdfError } from './pdf-error';

function createCancellationError(): PdfError {
	return new PdfError('cancelled', 'signal was aborted');
}

export function throwIfCancelled(signal: AbortSignal): void {
	if (signal.aborted) throw createCancellationError();
}

/** Stops waiting for `operation`, which itself continues, as soon as `signal` is aborted. */
export function rejectOnAbort<Result>(
	operation: Promise<Result>,
	signal: AbortSignal,
): Promise<Result> {
	return new Promise((resolve, reject) => {
		const handleAbort = (): void => reject(createCancellationError());
		if (signal.aborted) handleAbort();
		signal.addEventListener('abort', handleAbort);
		operation
			.finally(() => signal.removeEventListener('abort', handleAbort))
			.then(resolve, reject);
	});
}

/** The system suspends a web view in the background, so each return to the foreground restarts `timeoutMs`. */
export function rejectOnForegroundTimeout<Result>(
	operation: Promise<Result>,
	timeoutMs: number,
	lifecycle: AppLifecycle,
): Promise<Result> {
	let timer: ReturnType<typeof setTimeout> | undefined;
	let unsubscribe: Unsubscribe | undefined;
	const timeout = new Promise<never>((_, reject) => {
		const error = new PdfError('renderTimedOut', `Rendering exceeded timeoutMs ${timeoutMs}`);
		function restartTimer(state: LifecycleState): void {
			clearTimeout(timer);
			if (state === 'active') timer = setTimeout(() => reject(error), timeoutMs);
		}
		restartTimer(lifecycle.getState());
		unsubscribe = lifecycle.subscribe(restartTimer);
	});
	return Promise.race([operation, timeout]).finally(() => {
		clearTimeout(timer);
		unsubscribe?.();
	});
}
