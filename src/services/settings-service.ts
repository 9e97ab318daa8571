import { settings } from '@/db/schema';

import type { JournalHandle } from './journal';

export type JournalSettings = Readonly<typeof settings.$inferSelect>;

export type SettingsUpdate = Partial<Omit<JournalSettings, 'id' | 'revision'>>;

export async function readSettings(journal: JournalHandle): Promise<JournalSettings> {
	const [row] = await journal.database.runPriorityQuery((executor) =>
		executor.select().from(settings),
	);
	if (!row) throw new Error('The settings table must have 1 row, found 0');
	return row;
}

export async function updateSettings(
	journal: JournalHandle,
	update: SettingsUpdate,
): Promise<void> {
	await journal.database.runQuery((executor) => executor.update(settings).set(update));
	journal.changes.emit({ type: 'settings' });
}
