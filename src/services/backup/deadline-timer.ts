import type { Clock } from '@/platform/clock';

interface DeadlineTimer {
	/** Replaces the previous deadline. */
	readonly start: (delayMs: number) => void;
	readonly cancel: () => void;
}

/** Also expires when `clock` jumps past the deadline, because timeouts pause while a phone sleeps. */
export function createDeadlineTimer(clock: Clock, onExpiry: () => void): DeadlineTimer {
	let releaseResources: (() => void) | undefined;
	const cancelTimer = (): void => releaseResources?.();

	function handleExpiry(): void {
		cancelTimer();
		onExpiry();
	}

	return {
		cancel: cancelTimer,
		start(delayMs) {
			cancelTimer();
			const deadlineMs = clock.getEpochMs() + delayMs;
			const timeout = setTimeout(handleExpiry, delayMs);
			const unsubscribe = clock.subscribeToAdjustments(() => {
				if (clock.getEpochMs() >= deadlineMs) handleExpiry();
			});
			releaseResources = () => {
				releaseResources = undefined;
				clearTimeout(timeout);
				unsubscribe();
			};
		},
	};
}
