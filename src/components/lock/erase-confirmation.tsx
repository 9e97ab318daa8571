import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Cloud from 'lucide-react-native/icons/cloud';
import KeyRound from 'lucide-react-native/icons/key-round';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useLockSession } from '@/providers/lock-provider';
import { usePendingIntentStore } from '@/providers/pending-intent-provider';
import { confirmDeviceOwner } from '@/services/lock/device-owner';
import { eraseJournal } from '@/services/lock/lock-session';

import { useBackupSummary } from './use-backup-summary';
import { useLockBackAction } from './use-lock-back-action';
import { describeFailure } from '../overlays/use-toasts';
import { NoticeBanner } from '../ui/notice-banner';
import { StatusMessage } from '../ui/status-message';
import { TextButton } from '../ui/text-button';

const FIRST_STEP = {
	icon: KeyRound,
	title: 'Erase your journal?',
	description:
		"A passcode can't be recovered. To use Daymark without it, you have to erase the journal on this phone.",
	confirmLabel: 'Erase journal',
};
const FINAL_STEP = {
	icon: TriangleAlert,
	title: 'Are you sure?',
	description:
		"Every memory, photo, draft and reminder in Daymark will be deleted from this phone. This can't be undone.",
	confirmLabel: 'Erase everything',
};

/** Erases after two confirmations and the phone's own authentication. */
export function EraseConfirmation({ onCancel }: { readonly onCancel: () => void }): ReactNode {
	const lock = useLockSession();
	const backupSummary = useBackupSummary();
	const [isFinalStep, setIsFinalStep] = useState(false);
	const [isPending, setIsPending] = useState(false);
	const [errorMessage, setErrorMessage] = useState<string | null>(null);
	const { confirmLabel, ...messageProps } = isFinalStep ? FINAL_STEP : FIRST_STEP;
	const intentStore = usePendingIntentStore();
	useLockBackAction(onCancel);

	async function authenticateAndErase(): Promise<void> {
		setIsPending(true);
		setErrorMessage(null);
		try {
			if (await confirmDeviceOwner(lock.platform, 'Erase your journal')) {
				await eraseJournal(lock);
				intentStore.setState({ intent: { type: 'timeline' } });
			} else setErrorMessage("Your phone didn't confirm it's you. Nothing was erased.");
		} catch (error) {
			setErrorMessage(describeFailure(error));
		}
		setIsPending(false);
	}

	const cancelButton = (
		<TextButton label="Cancel" variant="tertiary" isDisabled={isPending} onPress={onCancel} />
	);
	return (
		<View key={confirmLabel} onAccessibilityEscape={onCancel} className="flex-1 py-safe">
			<ScrollView
				alwaysBounceVertical={false}
				contentContainerClassName="grow justify-center"
			>
				<StatusMessage {...messageProps} />
			</ScrollView>
			<View className="gap-2 p-4">
				<NoticeBanner
					icon={errorMessage ? CircleAlert : Cloud}
					message={errorMessage ?? backupSummary}
					isError={errorMessage !== null}
				/>
				{/* The buttons swap positions, so that a double tap cannot confirm both steps. */}
				{isFinalStep && cancelButton}
				<TextButton
					label={confirmLabel}
					variant="danger"
					isDisabled={isPending}
					onPress={() =>
						isFinalStep ? void authenticateAndErase() : setIsFinalStep(true)
					}
				/>
				{!isFinalStep && cancelButton}
			</View>
		</View>
	);
}
