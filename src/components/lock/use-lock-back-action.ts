import { useEffect } from 'react';

import { usePlatform } from '@/providers/platform-provider';

/** Replaces the system back action above the lock. `onBack` must be referentially stable. */
export function useLockBackAction(onBack: () => void): void {
	const { lifecycle } = usePlatform();
	useEffect(() => lifecycle.interceptBackAction(onBack), [lifecycle, onBack]);
}
