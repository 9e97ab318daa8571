import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { AppearanceSettings } from './appearance-settings';
import { BackupSettings } from '../backup/backup-settings';
import { TitledScreen } from '../layout/screen-frame';
import { LockSettings } from '../lock/lock-settings';
import { NotificationSettings } from '../reminders/notification-settings';
import { PressableRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';

export function SettingsScreen(): ReactNode {
	return (
		<TitledScreen isTab title="Settings">
			<ScrollView contentContainerClassName="gap-6 p-4 pb-8">
				<AppearanceSettings />
				<LockSettings />
				<BackupSettings />
				<RowGroup title="Journal">
					<PressableRow
						icon={Tag}
						label="Manage tags"
						onPress={() => router.navigate('/tags')}
					/>
					<PressableRow
						icon={FileText}
						label="Export as PDF"
						onPress={() => router.navigate('/export')}
					/>
				</RowGroup>
				<NotificationSettings />
			</ScrollView>
		</TitledScreen>
	);
}
