import { createContext, useEffect, type Dispatch, type SetStateAction } from 'react';

import { useRequiredContext } from '@/providers/use-required-context';

export const ModalCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Hides the screens from assistive technology while the calling component is mounted. */
export function useModalRegistration(): void {
	const setModalCount = useRequiredContext(ModalCountContext, 'ModalCountContext');
	useEffect(() => {
		setModalCount((count) => count + 1);
		return () => setModalCount((count) => count - 1);
	}, [setModalCount]);
}
