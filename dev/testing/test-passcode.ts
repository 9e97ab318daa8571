import { randomBytes } from 'node:crypto';

import type { JournalHandle } from '@/services/journal';
import { createLockState, writeLockState } from '@/services/lock/lock-state';
import { hashPasscode } from '@/services/lock/passcode-hash';
import type { PrivacyPolicy } from '@/services/lock/privacy-policy';

/** Stores the passcode 1234, with both privacy toggles on unless `policy` overrides them. */
export async function setTestPasscode(
	journal: JournalHandle,
	policy: Partial<PrivacyPolicy> = {},
): Promise<void> {
	await writeLockState(journal.platform.secretStore, {
		...createLockState(await hashPasscode('1234', randomBytes)),
		...policy,
	});
	journal.changes.emit({ type: 'privacy' });
}

export async function removeTestPasscode(journal: JournalHandle): Promise<void> {
	await writeLockState(journal.platform.secretStore, null);
	journal.changes.emit({ type: 'privacy' });
}
