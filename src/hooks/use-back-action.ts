import { useEffect, useEffectEvent } from 'react';

import { useIsLocked } from '@/providers/lock-provider';
import { usePlatform } from '@/providers/platform-provider';

/** Replaces the system back action while the calling component is mounted. */
export function useBackAction(onBack: () => void): void {
	const { lifecycle } = usePlatform();
	const isLocked = useIsLocked();
	const handleBack = useEffectEvent(() => {
		if (!isLocked) onBack();
	});
	useEffect(() => lifecycle.interceptBackAction(() => handleBack()), [lifecycle]);
}
