import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { JournalSession } from '@/services/journal-session';

import { cloudDeviceStore, cloudObjectStorage } from './backup-stand-ins';
import { STORE_MODES } from './fake-backup-store';
import { browserSqlDriver, failNextDatabaseOpen } from '../browser/browser-sql-driver';
import { PanelSection, PanelSelect } from '../panel/panel-controls';

async function deleteCloudPhotos(): Promise<void> {
	for (const key of await cloudObjectStorage.listKeys()) {
		if (key.startsWith('photo.')) await cloudObjectStorage.deleteObject(key);
	}
}

async function damageDatabase(): Promise<void> {
	const connection = await browserSqlDriver.openDatabase();
	await connection.executeScript('drop table if exists settings').finally(connection.close);
}

function setCloudConfigured(isConfigured: boolean): void {
	cloudDeviceStore.setState({ isConfigured });
	location.reload();
}

export function BackupPanel({ session }: { readonly session: JournalSession }): ReactNode {
	const { mode, accountName, isConfigured } = useStore(cloudDeviceStore);
	return (
		<PanelSection title="Backup">
			<PanelSelect
				label="Cloud store"
				options={STORE_MODES}
				value={mode}
				onChange={(selectedMode) => cloudDeviceStore.setState({ mode: selectedMode })}
			/>
			<label>
				Cloud account
				<input
					defaultValue={accountName}
					required
					pattern="[\w\-]+"
					onChange={({ target }) => {
						if (target.validity.valid)
							cloudDeviceStore.setState({ accountName: target.value });
					}}
				/>
			</label>
			<button onClick={() => void deleteCloudPhotos()}>Delete the cloud's photos</button>
			<button onClick={() => setCloudConfigured(!isConfigured)}>
				{isConfigured ? 'Use a build without a cloud' : 'Use a build with a cloud'}
			</button>
			<button onClick={() => void session.reopen(async () => failNextDatabaseOpen())}>
				Fail to open the database once
			</button>
			<button onClick={() => void session.reopen(damageDatabase)}>Damage the database</button>
		</PanelSection>
	);
}
