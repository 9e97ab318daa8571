import type { SecretStore } from '@/platform/secret-store';

import { readLockState } from './lock-state';

/** What the journal may publish outside the app, where the lock does not cover it. */
export interface PrivacyPolicy {
	readonly isSearchHidden: boolean;
	readonly areTitlesHidden: boolean;
}

/** Hides nothing without a passcode, and everything when `secretStore` is unreadable. */
export async function readPrivacyPolicy(secretStore: SecretStore): Promise<PrivacyPolicy> {
	try {
		const { isSearchHidden = false, areTitlesHidden = false } =
			(await readLockState(secretStore)) ?? {};
		return { isSearchHidden, areTitlesHidden };
	} catch {
		return { isSearchHidden: true, areTitlesHidden: true };
	}
}
