import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { classifyBackupError, isRefusalCode } from '@/domain/backup-errors';
import type { useStoredBackups } from '@/hooks/use-backup-queries';
import type { CloudStorage } from '@/platform/backup-platform';
import type { RestorableBackup } from '@/services/backup/backup-catalog';

import { describeBackupError } from './backup-messages';
import { BackupRow } from './backup-row';
import { useCloudAccount } from './use-cloud-account';
import { AppText } from '../ui/app-text';
import { RowGroup } from '../ui/row-group';
import { LoadingIndicator, StatusMessage } from '../ui/status-message';
import { TextButton } from '../ui/text-button';

interface BackupListProps {
	readonly query: ReturnType<typeof useStoredBackups>;
	readonly cloudStorage: CloudStorage;
	readonly onRestore: (backup: RestorableBackup) => void;
}

export function BackupList({ query, ...rowProps }: BackupListProps): ReactNode {
	const { serviceName, accountPicker } = rowProps.cloudStorage;
	const { runAfterSignIn } = useCloudAccount();
	const reloadBackups = (): Promise<unknown> => query.refetch();
	const renderSignInButton = (label: string): ReactNode =>
		accountPicker && (
			<TextButton
				label={label}
				variant="ghost"
				onPress={() => runAfterSignIn(reloadBackups)}
			/>
		);

	if (query.isPending || (query.isFetching && !query.data?.length)) return <LoadingIndicator />;
	if (query.isError) {
		return (
			<StatusMessage
				icon={CloudOff}
				title="Couldn't load your backups"
				description={describeBackupError(query.error, serviceName)}
			>
				<TextButton label="Retry" onPress={reloadBackups} />
				{isRefusalCode(classifyBackupError(query.error)) && renderSignInButton('Sign in')}
			</StatusMessage>
		);
	}
	if (query.data.length === 0) {
		return (
			<StatusMessage
				icon={Cloud}
				title="No backups found"
				description={`Check that this phone uses the ${serviceName} account you backed up to. On a new phone, backups can take a few minutes to appear.`}
			>
				<TextButton label="Check again" onPress={reloadBackups} />
				{renderSignInButton('Use another account')}
			</StatusMessage>
		);
	}
	return (
		<View className="gap-4 p-4">
			<RowGroup title={`Backups in ${serviceName}`}>
				{query.data.map((backup) => (
					<BackupRow
						key={backup.id}
						backup={backup}
						reloadBackups={reloadBackups}
						{...rowProps}
					/>
				))}
			</RowGroup>
			<AppText variant="secondary" className="px-4">
				Daymark keeps one backup from each of the last seven days that have one. Backups
				from another phone, or from before a restore or a reinstall, stay until you delete
				them.
			</AppText>
			{renderSignInButton('Use another account')}
		</View>
	);
}
