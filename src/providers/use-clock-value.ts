import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import type { Clock } from '@/platform/clock';

import { usePlatform } from './platform-provider';

/**
 * Evaluates `readValue`, which must be stable, at each minute boundary, on foregrounding and after
 * a clock adjustment. Midnight is a minute boundary in every zone.
 */
export function useClockValue<Value>(readValue: (clock: Clock) => Value): Value {
	const { clock, lifecycle } = usePlatform();
	const [value, setValue] = useState(() => readValue(clock));

	useEffect(() => {
		let timer: ReturnType<typeof setTimeout> | undefined;
		function refreshValue(): void {
			setValue(readValue(clock));
			clearTimeout(timer);
			timer = setTimeout(
				refreshValue,
				millisecondsInMinute - (clock.getEpochMs() % millisecondsInMinute),
			);
		}
		refreshValue();
		const subscriptions = [
			clock.subscribeToAdjustments(refreshValue),
			lifecycle.subscribe(refreshValue),
		];
		return () => {
			clearTimeout(timer);
			for (const unsubscribe of subscriptions) unsubscribe();
		};
	}, [clock, lifecycle, readValue]);

	return value;
}
