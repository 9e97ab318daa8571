import { createContext, use } from 'react';

const IsLockedContext = createContext(false);

/** Whether the journal is covered. It is also `true` until the lock state has been read. */
export function useIsLocked(): boolean {
	return use(IsLockedContext);
}
