import { useBackupSuspension } from '@/providers/backup-provider';
import { usePlatform } from '@/providers/platform-provider';

import { describeBackupError } from './backup-messages';
import { useToasts } from '../overlays/use-toasts';

/** Each function runs `action` unless the user cancels the sign-in, and shows any failure. */
interface CloudAccountActions {
	/** Prompts only when no account is signed in. */
	readonly runWithAccount: (action: () => unknown) => void;
	readonly runAfterSignIn: (action: () => unknown) => void;
}

export function useCloudAccount(): CloudAccountActions {
	const { cloudStorage } = usePlatform();
	const { showToast } = useToasts();
	const runWhileSuspended = useBackupSuspension();

	async function runAction(action: () => unknown, isPromptForced: boolean): Promise<void> {
		if (!cloudStorage) return;
		const { accountPicker, serviceName } = cloudStorage;
		try {
			const shouldPrompt = accountPicker && (isPromptForced || !accountPicker.hasAccount());
			// A backup that continued in another account would lack the photos sent so far.
			if (!shouldPrompt || (await runWhileSuspended(accountPicker.chooseAccount)))
				await action();
		} catch (error) {
			showToast({
				message: `Couldn't use ${serviceName}`,
				description: describeBackupError(error, serviceName),
			});
		}
	}

	return {
		runWithAccount: (action) => void runAction(action, false),
		runAfterSignIn: (action) => void runAction(action, true),
	};
}
