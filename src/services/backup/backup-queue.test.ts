import { once } from 'node:events';

import { expect, it, vi } from 'vitest';

import {
	addPhotoEvent,
	createTestInstallation,
	createTestStorage,
} from '@dev/backup/test-installation';
import { launchTestQueue } from '@dev/backup/test-queue';
import { addTestEvent } from '@dev/testing/test-journal';

import { readSettings } from '../settings-service';

const MINUTE_MS = 60_000;

async function setUpQueue({ isEnabled = true, storeMode = 'working' } = {}) {
	const storage = createTestStorage();
	const installation = await createTestInstallation(storage);
	await addPhotoEvent(installation.journal, 'Beach day');
	installation.storeMode = storeMode;
	const queue = await launchTestQueue(installation);
	if (isEnabled) await queue.setEnabled(true);
	await queue.waitUntilIdle();
	return {
		storage,
		installation,
		queue,
		putSpy: vi.spyOn(installation.store, 'put'),
		listSpy: vi.spyOn(installation.store, 'list'),
	};
}

it('does not contact the store while backup is off', async () => {
	const { installation, queue, listSpy } = await setUpQueue({ isEnabled: false });
	await addTestEvent(installation.journal);
	installation.platform.lifecycle.setState('background');
	await queue.advanceTime(120 * MINUTE_MS);
	installation.platform.lifecycle.setState('active');
	await queue.reconnectNetwork();
	expect(listSpy).not.toHaveBeenCalled();
});

it('backs up a series of changes once, 10 seconds after the last', async () => {
	const { installation, queue, putSpy } = await setUpQueue();
	for (let changeIndex = 0; changeIndex < 3; changeIndex++) {
		await addTestEvent(installation.journal);
		await queue.advanceTime(9999);
	}
	expect(putSpy).not.toHaveBeenCalled();
	await queue.advanceTime(1);
	await queue.advanceTime(120 * MINUTE_MS);
	expect(putSpy).toHaveBeenCalledTimes(2);
	expect(await installation.listBackups()).toMatchObject([{ manifest: { eventCount: 4 } }]);
});

it('backs up a debounced change when the app leaves the foreground', async () => {
	const { installation, queue, putSpy } = await setUpQueue();
	await addTestEvent(installation.journal);
	await queue.advanceTime(1);
	installation.platform.lifecycle.setState('background');
	await queue.waitUntilIdle();
	expect(putSpy).toHaveBeenCalledTimes(2);
});

it('backs up a change that is made while a snapshot is uploading', async () => {
	const { installation, queue, putSpy } = await setUpQueue();
	putSpy.mockImplementationOnce((...parameters) =>
		addTestEvent(installation.journal).then(() => installation.store.put(...parameters)),
	);
	await queue.requestBackup();
	await queue.advanceTime(10_000);
	expect(await installation.listBackups()).toMatchObject([{ manifest: { eventCount: 2 } }]);
});

it('keeps an offline request across a restart and resumes it on reconnection', async () => {
	const { installation, queue } = await setUpQueue({ isEnabled: false, storeMode: 'offline' });
	await queue.requestBackup();
	const restartedQueue = await launchTestQueue(installation);
	expect(restartedQueue.store.getState().failure).toMatchObject({ code: 'offline' });
	await restartedQueue.reconnectNetwork();
	expect(restartedQueue.store.getState()).toMatchObject({
		failure: null,
		isRequested: false,
		progress: null,
	});
	expect((await readSettings(installation.journal)).lastBackupAt).toBe(
		'2027-01-07T12:00:00.000Z',
	);
	expect(installation.platform.reportedErrors).toEqual([]);
});

it.each([false, true])(
	'retries after 1, 5, 30 and 30 minutes (with restarts: %s)',
	async (shouldRestart) => {
		const {
			installation,
			listSpy,
			queue: firstQueue,
		} = await setUpQueue({ storeMode: 'failing' });
		for (const delayMinutes of [1, 5, 30, 30]) {
			listSpy.mockClear();
			const queue = shouldRestart ? await launchTestQueue(installation) : firstQueue;
			await queue.advanceTime(delayMinutes * MINUTE_MS - 1);
			expect(listSpy).toHaveBeenCalledTimes(0);
			await queue.advanceTime(1);
			expect(listSpy).toHaveBeenCalledTimes(1);
		}
	},
);

it('retries on time after the clock is set back', async () => {
	const { installation, listSpy } = await setUpQueue({ storeMode: 'failing' });
	installation.platform.clock.setInstant('2020-01-01T00:00Z');
	await (await launchTestQueue(installation)).advanceTime(MINUTE_MS);
	expect(listSpy).toHaveBeenCalledTimes(1);
});

it('reports a partial backup as a failure until a retry completes it', async () => {
	const { installation, queue } = await setUpQueue({ storeMode: 'full for photos' });
	expect(queue.store.getState().failure).toMatchObject({
		code: 'quotaExceeded',
		missingPhotoCount: 1,
	});
	installation.storeMode = 'working';
	await queue.advanceTime(MINUTE_MS);
	expect(queue.store.getState().failure).toBeNull();
});

it('stops retrying when backup is turned off', async () => {
	const { queue, listSpy } = await setUpQueue({ storeMode: 'failing' });
	await queue.setEnabled(false);
	await queue.advanceTime(60 * MINUTE_MS);
	expect(listSpy).not.toHaveBeenCalled();
	expect(queue.store.getState().failure).toBeNull();
});

it('repairs a store that lost its objects, after the next launch', async () => {
	const { installation, storage } = await setUpQueue();
	for (const key of await storage.listKeys()) await storage.deleteObject(key);
	await (await launchTestQueue(installation)).advanceTime(10_000);
	expect(await storage.listKeys()).toHaveLength(3);
});

it.each([
	['offline', undefined],
	['signed out', 'signedOut'],
])('for an unchanged journal while %s, reports the failure %s', async (storeMode, expectedCode) => {
	const { installation } = await setUpQueue();
	installation.storeMode = storeMode;
	const queue = await launchTestQueue(installation);
	await queue.advanceTime(10_000);
	expect(queue.store.getState().failure?.code).toBe(expectedCode);
});

it('interrupts a running backup for a suspension, and repeats it afterwards', async () => {
	const { installation, queue, putSpy } = await setUpQueue({ isEnabled: false });
	await new Promise((resolve) => {
		putSpy.mockImplementationOnce(async (_key, _path, signal) => {
			resolve(undefined);
			await once(signal, 'abort');
			throw signal.reason;
		});
		void queue.requestBackup();
	});
	expect(await queue.runWhileSuspended(() => installation.listBackups())).toEqual([]);
	await queue.waitUntilIdle();
	expect(await installation.listBackups()).toMatchObject([
		{ manifest: { missingPhotoCount: 0 } },
	]);
	expect(installation.platform.reportedErrors).toEqual([]);
});

it('no longer reports the journal as backed up once its last backup is deleted', async () => {
	const { installation, queue } = await setUpQueue();
	await queue.setEnabled(false);
	await queue.deleteBackup(installation.store, (await installation.listBackups())[0]);
	await queue.waitUntilIdle();
	expect(await installation.listBackups()).toEqual([]);
	expect(queue.store.getState().completedRevision).toBeNull();
});
