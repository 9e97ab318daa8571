import { useState, type ReactNode } from 'react';

import { useLockSession } from '@/providers/lock-provider';
import { refreshLockSession } from '@/services/lock/lock-session';
import type { LockState } from '@/services/lock/lock-state';
import { verifyPasscode, type PasscodeAuthorization } from '@/services/lock/passcode-service';

import { PasscodeInput } from './passcode-input';
import type { KeypadOptions } from './passcode-keypad';
import { useCooldownSeconds } from './use-cooldown-seconds';

const COOLDOWN_MESSAGE = 'Too many tries.';

interface CurrentPasscodeFormProps extends Omit<KeypadOptions, 'isDisabled'> {
	readonly lockState: LockState;
	readonly prompt: string;
	readonly onVerified?: (authorization: PasscodeAuthorization) => void;
}

function formatCountdown(totalSeconds: number): string {
	return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Submits at the stored length. The lock screen and Settings share its attempt limit. */
export function CurrentPasscodeForm({
	lockState,
	prompt,
	onVerified,
	...keypadOptions
}: CurrentPasscodeFormProps): ReactNode {
	const lock = useLockSession();
	const cooldownSeconds = useCooldownSeconds(lockState);
	const [value, setValue] = useState('');
	const [errorMessage, setErrorMessage] = useState<string | null>(null);
	const { digitCount } = lockState.passcode;
	const isCoolingDown = cooldownSeconds > 0;
	if (isCoolingDown && errorMessage) setErrorMessage(null);

	async function handleChange(passcode: string): Promise<void> {
		const isVerifying = value.length === digitCount;
		if (isVerifying) return;
		setValue(passcode);
		setErrorMessage(null);
		if (passcode.length < digitCount) return;
		try {
			const authorization = await verifyPasscode(lock, passcode);
			if (authorization) return onVerified?.(authorization);
			setErrorMessage('Wrong passcode. Try again.');
		} catch {
			// An unreadable store leads to the Retry screen, so the message describes a failed write.
			await refreshLockSession(lock);
			setErrorMessage("Couldn't check the passcode. Free some storage and try again.");
		}
		setValue('');
	}

	return (
		<PasscodeInput
			{...keypadOptions}
			message={
				isCoolingDown
					? `${COOLDOWN_MESSAGE} Try again in ${formatCountdown(cooldownSeconds)}`
					: (errorMessage ?? prompt)
			}
			announcement={isCoolingDown ? COOLDOWN_MESSAGE : undefined}
			isError={isCoolingDown || errorMessage !== null}
			isDisabled={isCoolingDown}
			value={value}
			minLength={digitCount}
			maxLength={digitCount}
			onChange={(passcode) => void handleChange(passcode)}
		/>
	);
}
