import { createEmitter } from '@/domain/emitter';
import type { Clock } from '@/platform/clock';

export interface FakeClock extends Clock {
	readonly setInstant: (isoInstant: string) => void;
	readonly advanceTime: (durationMs: number) => void;
	readonly setTimeZone: (timeZone: string) => void;
}

/** A clock that moves only when it is adjusted. */
export function createFakeClock(isoInstant: string): FakeClock {
	const adjustments = createEmitter<undefined>();
	const state = { epochMs: Date.parse(isoInstant), timeZone: 'UTC' };

	function adjustClock(update: Partial<typeof state>): void {
		Object.assign(state, update);
		adjustments.emit(undefined);
	}

	return {
		getEpochMs: () => state.epochMs,
		getTimeZone: () => state.timeZone,
		subscribeToAdjustments: adjustments.subscribe,
		setInstant: (instant) => adjustClock({ epochMs: Date.parse(instant) }),
		advanceTime: (durationMs) => adjustClock({ epochMs: state.epochMs + durationMs }),
		setTimeZone: (timeZone) => adjustClock({ timeZone }),
	};
}
