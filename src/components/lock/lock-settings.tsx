import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';

import { useLockSession, useLockSessionState } from '@/providers/lock-provider';
import { disableBiometricUnlock, updatePrivacyPolicy } from '@/services/lock/passcode-service';

import { PasscodeSheet, type PasscodeTask } from './passcode-sheet';
import { useBiometricOption } from './use-biometric-option';
import { useToasts } from '../overlays/use-toasts';
import { PressableRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { SwitchRow } from '../ui/switch-row';

const PRIVACY_TOGGLES = [
	{
		field: 'isSearchHidden',
		icon: SearchX,
		label: 'Hide from search',
		description: "Keeps memories out of your phone's search and shortcuts.",
	},
	{ field: 'areTitlesHidden', icon: EyeOff, label: 'Hide titles in reminders and on the watch' },
] as const;

export function LockSettings(): ReactNode {
	const lock = useLockSession();
	const { lockState } = useLockSessionState();
	const { label, icon, unavailabilityReason } = useBiometricOption();
	const { reportFailure } = useToasts();
	const [task, setTask] = useState<PasscodeTask | null>(null);

	function saveSetting(operation: Promise<void>): void {
		void reportFailure("Couldn't save that setting", operation);
	}

	const isBiometricUnlockEnabled = lockState?.isBiometricUnlockEnabled ?? false;
	const biometricDescription = unavailabilityReason ?? (lockState ? null : 'Needs a passcode.');
	return (
		<>
			<RowGroup title="Privacy">
				{lockState ? (
					<PressableRow
						icon={KeyRound}
						label="Change passcode"
						onPress={() => setTask('change')}
					/>
				) : (
					<PressableRow
						icon={Lock}
						label="Set passcode"
						description="Locks Daymark at launch and after a minute away."
						onPress={() => setTask('set')}
					/>
				)}
				{lockState && (
					<PressableRow
						icon={LockOpen}
						label="Remove passcode"
						onPress={() => setTask('remove')}
					/>
				)}
				<SwitchRow
					icon={icon}
					label={label}
					description={biometricDescription}
					isOn={isBiometricUnlockEnabled}
					isDisabled={biometricDescription !== null && !isBiometricUnlockEnabled}
					onChange={(isOn) =>
						isOn
							? setTask('enableBiometrics')
							: saveSetting(disableBiometricUnlock(lock))
					}
				/>
				{lockState &&
					PRIVACY_TOGGLES.map(({ field, ...rowProps }) => (
						<SwitchRow
							key={field}
							{...rowProps}
							isOn={lockState[field]}
							onChange={(isOn) =>
								saveSetting(updatePrivacyPolicy(lock, { [field]: isOn }))
							}
						/>
					))}
			</RowGroup>
			{task && <PasscodeSheet task={task} onClose={() => setTask(null)} />}
		</>
	);
}
