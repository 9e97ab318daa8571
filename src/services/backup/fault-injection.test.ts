import { cpSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createDirectoryObjectStorage } from '@dev/backup/directory-object-storage';
import {
	addPhotoEvent,
	createTestInstallation,
	readJournalContent,
} from '@dev/backup/test-installation';
import { createTestPlatform } from '@dev/testing/test-journal';

import { updateEvent } from '../events/event-service';
import { readSettings } from '../settings-service';

/**
 * Fails the operation at `faultIndex`. `error` skips it, `lost reply` performs it first, and `kill`
 * also closes the database and fails every later operation, so that no cleanup runs.
 */
function injectFault(installation, faultKind, faultIndex) {
	const { store, platform } = installation;
	const fault = { operationName: null, isActive: true, hasSwitched: false };
	let operationIndex = 0;
	for (const target of [store, platform.fileStore, platform.sqlDriver, platform.secretStore]) {
		for (const [name, method] of Object.entries(target)) {
			const runOperation = (...parameters) => {
				fault.hasSwitched ||= name === 'replaceDatabase';
				return method(...parameters);
			};
			target[name] = async (...parameters) => {
				const isKilled = faultKind === 'kill' && fault.operationName;
				if (!fault.isActive || (!isKilled && operationIndex++ !== faultIndex))
					return runOperation(...parameters);
				fault.operationName ??= name;
				if (faultKind === 'lost reply')
					await (await runOperation(...parameters))?.close?.();
				if (faultKind === 'kill') void installation.closeJournal();
				throw new Error(`Injected ${faultKind} in ${name}`);
			};
		}
	}
	return fault;
}

/** A journal with one backup, and with one photo added and one removed since. */
async function createBaseline() {
	const storageDirectory = createTestPlatform().rootDirectory;
	const installation = await createTestInstallation(
		createDirectoryObjectStorage(storageDirectory),
	);
	const { journal, platform } = installation;
	await addPhotoEvent(journal, 'Unchanged');
	const editedEventId = await addPhotoEvent(journal, 'Edited');
	await installation.runBackup();
	const backedUpContent = await readJournalContent(journal);
	await updateEvent(journal, editedEventId, { photos: [] });
	await addPhotoEvent(journal, 'Added');
	const currentContent = await readJournalContent(journal);

	async function cloneInstallation() {
		const [clonePlatform, { rootDirectory: cloneStorageDirectory }] = [
			createTestPlatform(),
			createTestPlatform(),
		];
		cpSync(platform.rootDirectory, clonePlatform.rootDirectory, { recursive: true });
		cpSync(storageDirectory, cloneStorageDirectory, { recursive: true });
		await clonePlatform.secretStore.writeSecret(
			'installationId',
			await platform.secretStore.readSecret('installationId'),
		);
		await clonePlatform.secretStore.writeSecret('lockState', 'hash');
		clonePlatform.clock.advanceTime(60_000);
		const storage = createDirectoryObjectStorage(cloneStorageDirectory);
		return { storage, installation: await createTestInstallation(storage, clonePlatform) };
	}
	return { backedUpContent, currentContent, cloneInstallation };
}

/** Runs `operation` once per fault position, then restarts. Returns the failed operations' names. */
async function runWithEachFault(baseline, faultKind, operation, verifyState) {
	const operationNames = new Set();
	for (let faultIndex = 0; ; faultIndex++) {
		const clone = await baseline.cloneInstallation();
		const fault = injectFault(clone.installation, faultKind, faultIndex);
		const [outcome] = await Promise.allSettled([operation(clone.installation)]);
		fault.isActive = false;
		await clone.installation.reopenJournal();
		await verifyState({
			...clone,
			...fault,
			outcome,
			label: `${fault.operationName} at index ${faultIndex}`,
		});
		if (!fault.operationName) return [...operationNames];
		operationNames.add(fault.operationName);
	}
}

describe.each(['error', 'lost reply', 'kill'])(
	'fault kind: %s',
	{ timeout: 180_000 },
	(faultKind) => {
		it('leaves the journal whole and the last good backup restorable, wherever a backup fails', async () => {
			const baseline = await createBaseline();
			async function verifyState({ installation, storage, label }) {
				expect(await readJournalContent(installation.journal), label).toEqual(
					baseline.currentContent,
				);
				const backups = await installation.listBackups();
				const completeBackups = backups.filter(
					({ manifest }) => manifest?.missingPhotoCount === 0,
				);
				const { lastBackupAt } = await readSettings(installation.journal);
				expect(
					completeBackups.map(({ createdAt }) => createdAt),
					label,
				).toContain(lastBackupAt);
				for (const backup of completeBackups) {
					const target = await createTestInstallation(storage);
					await target.restoreBackup(backup);
					const expectedContent =
						backup.manifest.eventCount === 2
							? baseline.backedUpContent
							: baseline.currentContent;
					expect(await readJournalContent(target.journal), label).toEqual(
						expectedContent,
					);
				}
				expect(await installation.runBackup(), label).toMatchObject({ failureCode: null });
				expect(
					(await storage.listKeys()).map((key) => key.split('.')[0]),
					label,
				).toEqual(['manifest', 'photo', 'photo', 'snapshot']);
			}
			expect(
				await runWithEachFault(
					baseline,
					faultKind,
					(installation) => installation.runBackup(),
					verifyState,
				),
			).toEqual(
				expect.arrayContaining([
					'list',
					'get',
					'put',
					'delete',
					'calculateChecksum',
					'writeSnapshot',
					'writeFile',
				]),
			);
		});

		it('leaves the old journal whole until the switch, and the restored one after it', async () => {
			const baseline = await createBaseline();
			async function verifyState({ installation, outcome, hasSwitched, label }) {
				if (!hasSwitched) expect(outcome.status, label).toBe('rejected');
				expect(await readJournalContent(installation.journal), label).toEqual(
					hasSwitched ? baseline.backedUpContent : baseline.currentContent,
				);
				expect(await installation.platform.secretStore.readSecret('lockState'), label).toBe(
					'hash',
				);
				await installation.restoreNewestBackup();
				expect(await readJournalContent(installation.journal), label).toEqual(
					baseline.backedUpContent,
				);
			}
			expect(
				await runWithEachFault(
					baseline,
					faultKind,
					(installation) => installation.restoreNewestBackup(),
					verifyState,
				),
			).toEqual(
				expect.arrayContaining([
					'list',
					'get',
					'calculateChecksum',
					'openSnapshot',
					'moveFile',
					'replaceDatabase',
					'deleteFile',
				]),
			);
		});
	},
);
