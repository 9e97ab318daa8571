import { useEffect, useEffectEvent } from 'react';

import { usePlatform } from '@/providers/platform-provider';

/** Replaces the system back action while the calling component is mounted. */
export function useBackAction(onBack: () => void): void {
	const { lifecycle } = usePlatform();
	const handleBack = useEffectEvent(onBack);
	useEffect(() => lifecycle.interceptBackAction(() => handleBack()), [lifecycle]);
}
