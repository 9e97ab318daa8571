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
	enableBiometrics: 'Biometrics',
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

	function finishTask(operation: Promise<void>): void {
		void reportFailure("Couldn't save that change", operation).then(onClose);
	}

	async function enableBiometrics(granted: PasscodeAuthorization): Promise<void> {
		if (!(await granted.enableBiometricUnlock()))
			showToast({ message: "Your phone didn't confirm it's you" });
	}

	async function savePasscode(passcode: string): Promise<void> {
		if (!authorization) return createPasscode(lock, passcode);
		await authorization.changePasscode(passcode);
		showToast({ message: 'Passcode changed' });
	}

	function handleVerified(granted: PasscodeAuthorization): void {
		if (task === 'change') setAuthorization(granted);
		else finishTask(task === 'remove' ? granted.removePasscode() : enableBiometrics(granted));
	}

	return (
		<ModalSheet title={TITLES[task]} closeLabel="Cancel" onClose={onClose}>
			{task === 'set' || authorization ? (
				<NewPasscodeForm onSubmit={(passcode) => finishTask(savePasscode(passcode))} />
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
