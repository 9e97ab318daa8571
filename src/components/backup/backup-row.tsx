import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { CloudStorage } from '@/platform/backup-platform';
import { useBackupQueue } from '@/providers/backup-provider';
import { useJournalSessionState } from '@/providers/journal-provider';
import { usePalette } from '@/providers/theme-provider';
import {
	isRestorable,
	type RestorableBackup,
	type StoredBackup,
} from '@/services/backup/backup-catalog';

import { describeBackupError, describeStoredBackup } from './backup-messages';
import { useInstantFormatter } from './use-instant-formatter';
import { useConfirmation } from '../overlays/confirmation-provider';
import { useToasts } from '../overlays/use-toasts';
import { IconButton } from '../ui/icon-button';
import { ListRow, PressableRow } from '../ui/list-row';

interface BackupRowProps {
	readonly backup: StoredBackup;
	readonly cloudStorage: CloudStorage;
	readonly onRestore: (backup: RestorableBackup) => void;
	readonly reloadBackups: () => Promise<unknown>;
}

function DeleteBackupButton({
	backup,
	cloudStorage: { store, serviceName },
	reloadBackups,
}: BackupRowProps): ReactNode {
	const queue = useBackupQueue();
	const requestConfirmation = useConfirmation();
	const { showToast } = useToasts();
	const { muted } = usePalette();
	const dateLabel = useInstantFormatter()(backup.createdAt);
	const deletion = useMutation({
		mutationFn: () => queue.deleteBackup(store, backup),
		onError: (error) =>
			showToast({
				message: "Couldn't delete the backup",
				description: describeBackupError(error, serviceName),
			}),
		onSettled: () => reloadBackups(),
	});

	async function confirmAndDelete(): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: 'Delete this backup?',
			message: `The backup from ${dateLabel} will be permanently removed from ${serviceName}. The journal on this phone stays as it is.`,
			confirmLabel: 'Delete',
			isDestructive: true,
		});
		if (isConfirmed) deletion.mutate();
	}

	if (deletion.isPending)
		return <ActivityIndicator aria-label="Deleting" color={muted} className="size-11" />;
	return (
		<IconButton
			label={`Delete backup from ${dateLabel}`}
			icon={Trash}
			variant="plain"
			colour="muted"
			onPress={() => void confirmAndDelete()}
		/>
	);
}

export function BackupRow(props: BackupRowProps): ReactNode {
	const { backup, onRestore } = props;
	// While the journal cannot be opened, a backup may be its only readable copy.
	const canDelete = useJournalSessionState().status === 'open';
	const textProps = {
		label: useInstantFormatter()(backup.createdAt),
		description: describeStoredBackup(backup),
	};
	return (
		<View className="flex-row items-center gap-2">
			<View className="flex-1">
				{isRestorable(backup) ? (
					<PressableRow {...textProps} onPress={() => onRestore(backup)} />
				) : (
					<ListRow {...textProps} />
				)}
			</View>
			{canDelete && (
				<View className="-mr-2 border-l border-border pl-1">
					<DeleteBackupButton {...props} />
				</View>
			)}
		</View>
	);
}
