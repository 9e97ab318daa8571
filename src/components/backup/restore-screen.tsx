import { Redirect } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useStoredBackups } from '@/hooks/use-backup-queries';
import type { CloudStorage } from '@/platform/backup-platform';
import { usePlatform } from '@/providers/platform-provider';
import type { TransferProgress } from '@/services/backup/transfer';

import { BackupList } from './backup-list';
import { TransferProgressBar } from './transfer-progress-bar';
import { useRestore } from './use-restore';
import { TitledScreen } from '../layout/screen-frame';
import { NoticeBanner } from '../ui/notice-banner';
import { LoadingIndicator, StatusMessage } from '../ui/status-message';
import { TextButton } from '../ui/text-button';

interface RestoreProgressProps {
	readonly progress: TransferProgress;
	readonly onCancel: () => void;
}

function RestoreProgress({ progress, onCancel }: RestoreProgressProps): ReactNode {
	const { setWakeLockEnabled, reportError } = usePlatform();
	useEffect(() => {
		setWakeLockEnabled(true).catch(reportError);
		return () => void setWakeLockEnabled(false).catch(reportError);
	}, [setWakeLockEnabled, reportError]);

	const isDownloadingPhotos = progress.phase === 'photos';
	return (
		<StatusMessage
			icon={CloudDownload}
			title={isDownloadingPhotos ? 'Restoring…' : 'Checking the backup…'}
			description="Keep Daymark open. Your journal stays as it is until everything has been downloaded and checked."
		>
			<View className="mb-3 self-stretch">
				{isDownloadingPhotos ? (
					<TransferProgressBar progress={progress} />
				) : (
					<LoadingIndicator />
				)}
			</View>
			<TextButton label="Cancel" variant="tertiary" onPress={onCancel} />
		</StatusMessage>
	);
}

function RestoreContent({ cloudStorage }: { readonly cloudStorage: CloudStorage }): ReactNode {
	const query = useStoredBackups(cloudStorage.store);
	const { progress, failureMessage, startRestore, cancelRestore } = useRestore(cloudStorage);
	if (!progress)
		return (
			<>
				{failureMessage && (
					<View className="px-4 pt-4">
						<NoticeBanner isError icon={CloudAlert} message={failureMessage} />
					</View>
				)}
				<BackupList
					query={query}
					cloudStorage={cloudStorage}
					onRestore={(backup) => void startRestore(backup)}
				/>
			</>
		);
	return <RestoreProgress progress={progress} onCancel={cancelRestore} />;
}

export function RestoreScreen({ onBack }: { readonly onBack?: () => void }): ReactNode {
	const { cloudStorage } = usePlatform();
	if (!cloudStorage) return <Redirect href="/backup" />;
	return (
		<TitledScreen title="Restore" onBack={onBack}>
			<ScrollView>
				<RestoreContent cloudStorage={cloudStorage} />
			</ScrollView>
		</TitledScreen>
	);
}
