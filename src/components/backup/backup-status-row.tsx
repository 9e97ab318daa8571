import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';

import { useBackupQueue } from '@/providers/backup-provider';
import { usePalette } from '@/providers/theme-provider';
import { hasUnsentChanges, type BackupQueueState } from '@/services/backup/backup-state';
import type { JournalSettings } from '@/services/settings-service';

import { explainBackupFailure, summarizeBackupFailure } from './backup-messages';
import { TransferProgressBar } from './transfer-progress-bar';
import { useInstantFormatter } from './use-instant-formatter';
import { AppText } from '../ui/app-text';
import { ListRow, type ListRowProps } from '../ui/list-row';

interface BackupStatusRowProps {
	readonly settings: JournalSettings;
	readonly serviceName: string;
}

function describeStatus(
	state: BackupQueueState,
	{ backupEnabled, lastBackupAt }: JournalSettings,
): ListRowProps {
	const { progress, failure } = state;
	if (progress) return { icon: RefreshCw, label: 'Backing up…' };
	if (failure)
		return {
			icon: failure.code === 'offline' ? CloudOff : CloudAlert,
			label: summarizeBackupFailure(failure),
		};
	if (!hasUnsentChanges(state) && lastBackupAt) return { icon: CloudCheck, label: 'Up to date' };
	if (!backupEnabled)
		return { icon: CloudOff, label: lastBackupAt ? 'Changes not backed up' : 'Not backed up' };
	return {
		icon: RefreshCw,
		label: hasUnsentChanges(state) ? 'Backing up shortly' : 'Nothing to back up yet',
	};
}

export function BackupStatusRow({ settings, serviceName }: BackupStatusRowProps): ReactNode {
	const state = useStore(useBackupQueue().store);
	const formatInstant = useInstantFormatter();
	const { muted } = usePalette();
	const { progress, failure } = state;
	return (
		<View>
			<ListRow
				{...describeStatus(state, settings)}
				description={`Last backup: ${settings.lastBackupAt ? formatInstant(settings.lastBackupAt) : 'never'}`}
			>
				{progress && <ActivityIndicator aria-hidden color={muted} />}
			</ListRow>
			{progress?.phase === 'photos' && (
				<View className="pb-4 pl-8">
					<TransferProgressBar progress={progress} />
				</View>
			)}
			{failure && !progress && (
				<AppText
					variant={failure.code === 'offline' ? 'secondary' : 'error'}
					role="alert"
					className="pb-3 pl-8"
				>
					{explainBackupFailure(failure, serviceName)}
				</AppText>
			)}
		</View>
	);
}
