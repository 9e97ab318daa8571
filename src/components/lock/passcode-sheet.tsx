import { useState, type ReactNode } from 'react';

import { useLockSession, useLockSessionState } from '@/providers/lock-provider';
import { createPasscode, type PasscodeAuthorization } from '@/services/lock/passcode-service';

import { CurrentPasscodeForm } from './current-passcode-form';
import { NewPasscodeForm } from './new-passcode-form';
import { ModalSheet } from '../overlays/modal-sheet';
import { useToasts } from '../overlays/use-toasts';

const TITLES = {
	set: 'Set passcode',
	change: 'Change passcode',
	remove: 'Remove passcode',
	enableBiometrics: "Confirm it's you",
};

export type PasscodeTask = keyof typeof TITLES;

interface PasscodeSheetProps {
	readonly task: PasscodeTask;
	readonly onClose: () => void;
}

export function PasscodeSheet({ task, onClose }: PasscodeSheetProps): ReactNode {
	const lock = useLockSession();
	const { lockState } = useLockSessionState();
	const { showToast, reportFailure } = useToasts();
	const [authorization, setAuthorization] = useState<PasscodeAuthorization | null>(null);

	/** `outcome` resolves to the toast's message. */
	function finishTask(outcome: Promise<string>): void {
		const operation = outcome.then((message) => showToast({ message }));
		void reportFailure("Couldn't save that change", operation).then(onClose);
	}

	function handleVerified(granted: PasscodeAuthorization): void {
		if (task === 'change') setAuthorization(granted);
		else if (task === 'remove')
			finishTask(granted.removePasscode().then(() => 'Passcode removed'));
		else {
			finishTask(
				granted
					.enableBiometricUnlock()
					.then((isEnabled) =>
						isEnabled
							? 'Biometric unlock is on'
							: 'Not recognised. Biometric unlock is still off.',
					),
			);
		}
	}

	function savePasscode(passcode: string): void {
		finishTask(
			authorization
				? authorization.changePasscode(passcode).then(() => 'Passcode changed')
				: createPasscode(lock, passcode).then(() => 'Passcode set'),
		);
	}

	return (
		<ModalSheet title={TITLES[task]} closeLabel="Cancel" onClose={onClose}>
			{task === 'set' || authorization ? (
				<NewPasscodeForm onSubmit={savePasscode} />
			) : (
				lockState && (
					<CurrentPasscodeForm
						variant="sheet"
						lockState={lockState}
						prompt="Enter your current passcode"
						onVerified={handleVerified}
					/>
				)
			)}
		</ModalSheet>
	);
}
