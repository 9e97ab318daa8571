import type { Unsubscribe } from '@/domain/emitter';

export interface Clock {
	/** The device's wall clock, which the user can change. */
	readonly getEpochMs: () => number;
	/** The current IANA time zone. */
	readonly getTimeZone: () => string;
	/** Notifies when the time or the zone may have changed discontinuously. */
	readonly subscribeToAdjustments: (listener: () => void) => Unsubscribe;
}
