import { describe, expect, it } from 'vitest';

import { createFakeBackupStore } from '@dev/backup/fake-backup-store';
import { createTestStorage } from '@dev/backup/test-installation';
import { createTestDriveStore, createTestICloudStore } from '@dev/backup/test-stores';
import { createTestPlatform } from '@dev/testing/test-journal';

const { signal } = new AbortController();
const ALL_BYTE_VALUES = Uint8Array.from({ length: 256 }, (_, index) => index);

describe.each([
	[
		'directory fake',
		(fileStore, getMode) => createFakeBackupStore(createTestStorage(), fileStore, getMode),
	],
	['Drive client on a loopback server', createTestDriveStore],
	['iCloud store on a simulated container', createTestICloudStore],
])('BackupStore contract: %s', (_, createStore) => {
	async function setUpStore() {
		const { fileStore } = createTestPlatform();
		await fileStore.writeFile('source', ALL_BYTE_VALUES);
		const control = { mode: 'working' };
		return { fileStore, control, store: await createStore(fileStore, () => control.mode) };
	}

	it('returns the stored bytes and replaces the destination', async () => {
		const { store, fileStore } = await setUpStore();
		await store.put('photo.a-1.jpg', 'source', signal);
		await fileStore.writeFile('existing', new Uint8Array(999));
		for (const path of ['new/directory/file', 'existing']) {
			expect(await store.get('photo.a-1.jpg', path, signal)).toBe(true);
			expect(await fileStore.readFile(path)).toEqual(ALL_BYTE_VALUES);
		}
	});

	it('reports an absent key without an error', async () => {
		const { store } = await setUpStore();
		expect(await store.list(signal)).toEqual([]);
		expect(await store.get('absent', 'destination', signal)).toBe(false);
		await expect(store.delete('absent', signal)).resolves.toBeUndefined();
	});

	it('lists every key after concurrent uploads', async () => {
		const { store } = await setUpStore();
		const expectedKeys = Array.from({ length: 10 }, (_, index) => `key.${index}`);
		await Promise.all(expectedKeys.map((key) => store.put(key, 'source', signal)));
		expect((await store.list(signal)).sort()).toEqual(expectedKeys);
	});

	it('treats a repeated key as one object, and deletes only that one', async () => {
		const { store } = await setUpStore();
		for (const key of ['key', 'key', 'key.other']) await store.put(key, 'source', signal);
		expect((await store.list(signal)).sort()).toEqual(['key', 'key.other']);
		await store.delete('key', signal);
		expect(await store.list(signal)).toEqual(['key.other']);
	});

	it.each([
		['offline', 'offline'],
		['failing', 'retryable'],
		['full', 'quotaExceeded'],
		['signed out', 'signedOut'],
	])('stores nothing while %s, and rejects with %s', async (mode, code) => {
		const { store, control } = await setUpStore();
		control.mode = mode;
		await expect(store.put('key', 'source', signal)).rejects.toMatchObject({ code });
		control.mode = 'working';
		expect(await store.list(signal)).toEqual([]);
	});

	it.each([
		['offline', 'offline'],
		['signed out', 'signedOut'],
	])('does not appear empty while %s', async (mode, code) => {
		const { store, control } = await setUpStore();
		control.mode = mode;
		await expect(store.list(signal)).rejects.toMatchObject({ code });
		await expect(store.get('key', 'destination', signal)).rejects.toMatchObject({ code });
		await expect(store.delete('key', signal)).rejects.toMatchObject({ code });
	});

	it('reads and deletes while full', async () => {
		const { store, control } = await setUpStore();
		await store.put('key', 'source', signal);
		control.mode = 'full';
		expect(await store.get('key', 'destination', signal)).toBe(true);
		await store.delete('key', signal);
		expect(await store.list(signal)).toEqual([]);
	});

	it('stores nothing when the signal is aborted', async () => {
		const { store } = await setUpStore();
		await expect(store.put('key', 'source', AbortSignal.abort())).rejects.toThrow();
		expect(await store.list(signal)).toEqual([]);
	});
});
