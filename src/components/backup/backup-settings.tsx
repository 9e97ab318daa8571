import Cloud from 'lucide-react-native/icons/cloud';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import LogIn from 'lucide-react-native/icons/log-in';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { isRefusalCode } from '@/domain/backup-errors';
import { useSettingsQuery } from '@/hooks/use-settings-query';
import type { CloudStorage } from '@/platform/backup-platform';
import { useBackupQueue } from '@/providers/backup-provider';
import { useJournal } from '@/providers/journal-provider';
import { usePlatform } from '@/providers/platform-provider';
import { findFailedPhotoEventId } from '@/services/backup/photo-upload';
import type { JournalSettings } from '@/services/settings-service';

import { BackupStatusRow } from './backup-status-row';
import { openRestoreScreen } from './restore-button';
import { useCloudAccount } from './use-cloud-account';
import { openEventDetail } from '../layout/navigation-actions';
import { useToasts } from '../overlays/use-toasts';
import { ListRow, PressableRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { SwitchRow } from '../ui/switch-row';

interface BackupControlsProps {
	readonly title: string;
	readonly cloudStorage: CloudStorage;
	readonly settings: JournalSettings;
}

function BackupControls({
	title,
	cloudStorage: { serviceName, accountPicker },
	settings,
}: BackupControlsProps): ReactNode {
	const journal = useJournal();
	const queue = useBackupQueue();
	const { reportFailure } = useToasts();
	const { runWithAccount, runAfterSignIn } = useCloudAccount();
	const isRunning = useStore(queue.store, ({ progress }) => progress !== null);
	const failureCode = useStore(queue.store, ({ failure }) => failure?.code);
	const stopBackups = (): void =>
		void reportFailure("Couldn't stop the backup", queue.setEnabled(false));

	async function openFailedPhotoEvent(): Promise<void> {
		const eventId = await findFailedPhotoEventId(journal);
		if (eventId) openEventDetail(eventId);
	}

	return (
		<RowGroup title={title}>
			<SwitchRow
				icon={Cloud}
				label="Cloud backup"
				description={`Saves your changes to ${serviceName}`}
				isOn={settings.backupEnabled}
				onChange={(isOn) =>
					isOn ? runWithAccount(() => queue.setEnabled(true)) : stopBackups()
				}
			/>
			<BackupStatusRow settings={settings} serviceName={serviceName} />
			{accountPicker && failureCode && isRefusalCode(failureCode) && (
				<PressableRow
					icon={LogIn}
					label={failureCode === 'quotaExceeded' ? 'Use another account' : 'Sign in'}
					onPress={() => runAfterSignIn(queue.requestBackup)}
				/>
			)}
			{failureCode === 'photoUnreadable' && (
				<PressableRow
					icon={ImageOff}
					label="Open that memory"
					onPress={() =>
						void reportFailure("Couldn't open the memory", openFailedPhotoEvent())
					}
				/>
			)}
			<PressableRow
				icon={CloudUpload}
				label="Back up now"
				trailingIcon={null}
				isDisabled={isRunning}
				onPress={() => runWithAccount(queue.requestBackup)}
			/>
			{!settings.backupEnabled && (isRunning || failureCode) && (
				<PressableRow
					icon={X}
					label="Cancel backup"
					trailingIcon={null}
					onPress={stopBackups}
				/>
			)}
			<PressableRow
				icon={CloudDownload}
				label="Restore"
				onPress={() => runWithAccount(openRestoreScreen)}
			/>
		</RowGroup>
	);
}

export function BackupSettings({ title = 'Backup' }: { readonly title?: string }): ReactNode {
	const { cloudStorage } = usePlatform();
	const settings = useSettingsQuery().data;
	if (cloudStorage)
		return (
			settings && (
				<BackupControls title={title} cloudStorage={cloudStorage} settings={settings} />
			)
		);
	return (
		<RowGroup title={title}>
			<ListRow
				icon={CloudOff}
				label="Cloud backup isn't available"
				description="This build of Daymark isn't set up for iCloud or Google Drive."
			/>
		</RowGroup>
	);
}
