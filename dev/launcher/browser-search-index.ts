import { createEmitter } from '@/domain/emitter';
import { normalizeSearchText } from '@/domain/search-normalization';
import type { SystemSearchIndex, SystemSearchItem } from '@/platform/launcher-platform';

import { createPersistedStore } from '../browser/persisted-store';

// The items are in IndexedDB, because 50,000 of them exceed the quota of `localStorage`.
const DATABASE_NAME = 'daymark-device:search-index';
const STORE_NAME = 'items';

const indexIdStore = createPersistedStore('search-index', { indexId: null as string | null });
let databasePromise: Promise<IDBDatabase> | undefined;

export const indexUpdates = createEmitter<undefined>();

function openIndexDatabase(): Promise<IDBDatabase> {
	return (databasePromise ??= new Promise((resolve, reject) => {
		const request = indexedDB.open(DATABASE_NAME);
		request.onupgradeneeded = () =>
			request.result.createObjectStore(STORE_NAME, { keyPath: 'eventId' });
		request.onsuccess = () => resolve(request.result);
		request.onerror = () => reject(request.error);
	}));
}

/** Resolves to the result of `operation` once its transaction has committed. */
async function runIndexTransaction<Result>(
	mode: IDBTransactionMode,
	operation: (store: IDBObjectStore) => Result,
): Promise<Result> {
	const transaction = (await openIndexDatabase()).transaction(STORE_NAME, mode);
	const result = operation(transaction.objectStore(STORE_NAME));
	return new Promise((resolve, reject) => {
		transaction.oncomplete = () => resolve(result);
		transaction.onabort = () => reject(transaction.error);
	});
}

async function updateIndex(
	indexId: string | null,
	operation: (store: IDBObjectStore) => void,
): Promise<void> {
	await runIndexTransaction('readwrite', operation);
	indexIdStore.setState({ indexId });
	indexUpdates.emit(undefined);
}

export const browserSearchIndex: SystemSearchIndex = {
	applyBatch: ({ upsertedItems, deletedEventIds, indexId }) =>
		updateIndex(indexId, (store) => {
			for (const eventId of deletedEventIds) store.delete(eventId);
			for (const item of upsertedItems) store.put(item);
		}),
	readIndexId: async () => indexIdStore.getState().indexId,
	deleteAllItems: () => updateIndex(null, (store) => store.clear()),
};

export async function countIndexedItems(): Promise<number> {
	return (await runIndexTransaction('readonly', (store) => store.count())).result;
}

/** Matches titles and keywords. An empty `query` matches nothing. */
export async function searchIndexedItems(query: string): Promise<SystemSearchItem[]> {
	const normalizedQuery = normalizeSearchText(query);
	if (!normalizedQuery) return [];
	const request = await runIndexTransaction<IDBRequest<SystemSearchItem[]>>('readonly', (store) =>
		store.getAll(),
	);
	return request.result.filter(({ title, keywords }) =>
		normalizeSearchText([title, ...keywords].join(' ')).includes(normalizedQuery),
	);
}
