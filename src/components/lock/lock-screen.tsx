import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLockSession, useLockSessionState } from '@/providers/lock-provider';
import type { LockState } from '@/services/lock/lock-state';
import { unlockWithBiometrics } from '@/services/lock/passcode-service';

import { CurrentPasscodeForm } from './current-passcode-form';
import { EraseConfirmation } from './erase-confirmation';
import { useBiometricOption } from './use-biometric-option';
import { Wordmark, WordmarkScreen } from './wordmark';
import { AppText } from '../ui/app-text';
import type { ButtonAction } from '../ui/text-button';

/** The height that the screen needs with full-size keys. */
const FULL_LAYOUT_HEIGHT = 660;

function SecondaryAction({ label, onPress }: ButtonAction): ReactNode {
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className="mt-3 min-h-11 justify-center px-4 active:opacity-60"
		>
			<AppText className="text-center text-muted">{label}</AppText>
		</Pressable>
	);
}

export function LockScreen({ lockState }: { readonly lockState: LockState }): ReactNode {
	const lock = useLockSession();
	const { isAppActive } = useLockSessionState();
	const insets = useSafeAreaInsets();
	const { label, icon, unavailabilityReason } = useBiometricOption();
	const { isBiometricUnlockEnabled } = lockState;
	const [isKeypadVisible, setIsKeypadVisible] = useState(!isBiometricUnlockEnabled);
	const [isConfirmingErase, setIsConfirmingErase] = useState(false);
	const [height, setHeight] = useState<number | null>(null);
	const isPromptPending = useRef(isBiometricUnlockEnabled);
	const cancelErase = useCallback(() => setIsConfirmingErase(false), []);

	const promptBiometrics = useCallback(() => {
		unlockWithBiometrics(lock)
			.finally(() => setIsKeypadVisible(true))
			.catch(lock.platform.reportError);
	}, [lock]);

	// The system refuses a prompt from an inactive app, and makes the app inactive during one.
	useEffect(() => {
		if (!isAppActive || !isPromptPending.current) return;
		isPromptPending.current = false;
		promptBiometrics();
	}, [isAppActive, promptBiometrics]);

	if (isConfirmingErase) return <EraseConfirmation onCancel={cancelErase} />;
	if (!isKeypadVisible) {
		return (
			<WordmarkScreen>
				<SecondaryAction label="Use passcode" onPress={() => setIsKeypadVisible(true)} />
			</WordmarkScreen>
		);
	}

	const canUseBiometrics = isBiometricUnlockEnabled && unavailabilityReason === null;
	return (
		<ScrollView
			alwaysBounceVertical={false}
			style={{ marginTop: insets.top, marginBottom: insets.bottom }}
			contentContainerClassName="grow items-center justify-center gap-3 p-4"
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
		>
			{height !== null && (
				<>
					<Wordmark />
					<CurrentPasscodeForm
						lockState={lockState}
						prompt="Enter your passcode"
						variant={height < FULL_LAYOUT_HEIGHT ? 'compactScreen' : 'screen'}
						auxiliaryKey={
							canUseBiometrics
								? { label, icon, onPress: promptBiometrics }
								: undefined
						}
					/>
					<SecondaryAction
						label="Forgot passcode?"
						onPress={() => setIsConfirmingErase(true)}
					/>
				</>
			)}
		</ScrollView>
	);
}
