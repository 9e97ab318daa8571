import { router } from 'expo-router';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTimeline } from '@/hooks/use-event-queries';
import { useSettingsQuery } from '@/hooks/use-settings-query';
import { useBackupQueue } from '@/providers/backup-provider';
import { useJournal } from '@/providers/journal-provider';
import { usePlatform } from '@/providers/platform-provider';
import { updateSettings } from '@/services/settings-service';

import { summarizeBackupFailure } from './backup-messages';
import { useCloudAccount } from './use-cloud-account';
import { useRestoreOutcomeToast } from './use-restore';
import { useToasts } from '../overlays/use-toasts';
import { NoticeBanner } from '../ui/notice-banner';

const DETAILS_ACTION = { label: 'Details', onPress: () => router.navigate('/backup') };

function HeaderBanner(props: ComponentProps<typeof NoticeBanner>): ReactNode {
	return (
		<View className="mb-3">
			<NoticeBanner {...props} />
		</View>
	);
}

function BackupOffer(): ReactNode {
	const journal = useJournal();
	const queue = useBackupQueue();
	const { showToast, reportFailure } = useToasts();
	const { runWithAccount } = useCloudAccount();
	if (useTimeline({ type: 'all' }).items.length === 0) return null;

	async function enableBackup(): Promise<void> {
		await queue.setEnabled(true);
		showToast({ message: 'Cloud backup is on' });
	}

	return (
		<HeaderBanner
			icon={Cloud}
			message="Back up your memories?"
			action={{ label: 'Turn on', onPress: () => runWithAccount(enableBackup) }}
			dismissAction={{
				label: 'Dismiss backup offer',
				onPress: () =>
					void reportFailure(
						"Couldn't save your choice",
						updateSettings(journal, { isBackupOfferDismissed: true }),
					),
			}}
		/>
	);
}

/** Reports a backup that is failing or waiting; otherwise offers backup until the user has chosen. */
export function BackupNotice(): ReactNode {
	const { cloudStorage } = usePlatform();
	const settings = useSettingsQuery().data;
	const failure = useStore(useBackupQueue().store, (state) => state.failure);
	useRestoreOutcomeToast();

	if (!cloudStorage || !settings) return null;
	if (failure?.code === 'offline')
		return (
			<HeaderBanner
				icon={CloudOff}
				message="Backup paused while offline"
				action={DETAILS_ACTION}
			/>
		);
	if (failure)
		return (
			<HeaderBanner
				isError
				icon={CloudAlert}
				message={summarizeBackupFailure(failure)}
				action={DETAILS_ACTION}
			/>
		);
	return !settings.backupEnabled && !settings.isBackupOfferDismissed && <BackupOffer />;
}
