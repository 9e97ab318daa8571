import { expect, it } from 'vitest';

import { createDriveError } from '@dev/backup/drive-test-server';
import { createTestDriveStore } from '@dev/backup/test-stores';
import { createTestPlatform } from '@dev/testing/test-journal';

const { signal } = new AbortController();

async function setUpStore() {
	const { fileStore } = createTestPlatform();
	await fileStore.writeFile('source', Uint8Array.of(1, 2, 3));
	const store = await createTestDriveStore(fileStore, () => 'working');
	return { fileStore, store, drive: store.drive };
}

it('renews an expired access token', async () => {
	const { store, drive } = await setUpStore();
	drive.accessToken = 'renewed';
	await Promise.all(['a', 'b', 'c'].map((key) => store.put(key, 'source', signal)));
	expect(drive.files).toHaveLength(3);
});

it.each([
	[401, 'authError', 'signedOut'],
	[403, 'storageQuotaExceeded', 'quotaExceeded'],
	[403, 'userRateLimitExceeded', 'retryable'],
	[403, 'rateLimitExceeded', 'retryable'],
	[403, 'domainPolicy', 'accessDenied'],
	[429, 'rateLimitExceeded', 'retryable'],
	[500, 'backendError', 'retryable'],
])('classifies status %i with reason %s as %s', async (status, reason, code) => {
	const { store, drive } = await setUpStore();
	drive.interceptRequest = () => createDriveError(status, reason);
	await expect(store.list(signal)).rejects.toMatchObject({ code });
});

it('does not read an invalid body as an empty listing', async () => {
	const { store, drive } = await setUpStore();
	drive.interceptRequest = () => ({ status: 200, body: Buffer.from('<html>') });
	await expect(store.list(signal)).rejects.toMatchObject({ code: 'retryable' });
});

it.each([308, 404])('restarts an upload once after status %i', async (status) => {
	const { store, drive } = await setUpStore();
	const replies = [{ status }];
	drive.interceptRequest = ({ method }) => (method === 'PUT' ? replies.pop() : undefined);
	await store.put('first', 'source', signal);
	replies.push({ status }, { status });
	await expect(store.put('second', 'source', signal)).rejects.toMatchObject({
		code: 'retryable',
	});
	expect(await store.list(signal)).toEqual(['first']);
});

it('reads the newest of several files with one name', async () => {
	const { store, drive, fileStore } = await setUpStore();
	drive.files.push({ id: 'older', name: 'key', content: Buffer.of(9) });
	await store.put('key', 'source', signal);
	await store.get('key', 'destination', signal);
	expect(await fileStore.readFile('destination')).toEqual(Uint8Array.of(1, 2, 3));
});
