import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { BackupSettings } from './backup-settings';
import { TitledScreen } from '../layout/screen-frame';

/** The target of the Timeline's notice. In Settings, the same controls can be off screen. */
export function BackupScreen(): ReactNode {
	return (
		<TitledScreen title="Backup">
			<ScrollView contentContainerClassName="p-4">
				<BackupSettings title="Status" />
			</ScrollView>
		</TitledScreen>
	);
}
