import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
	getDraftValues,
	hasDraftChanges,
	reduceEventDraft,
	type EventDraft,
	type EventDraftAction,
} from '@/domain/event-draft';

import { saveEvent } from '../events/event-service';
import type { JournalHandle } from '../journal';
import { deleteUnreferencedPhotoFiles } from '../photo-file-cleanup';
import { deleteDraft, storeDraft } from './draft-service';

export interface DraftSessionState {
	readonly draft: EventDraft;
	readonly status: 'editing' | 'saving' | 'saved' | 'discarded';
	/** The cause, while the stored draft is behind `draft` because a write failed. */
	readonly autosaveError: unknown;
	readonly pendingTaskCount: number;
}

/** The state of one open editor. Every action is written to the database as soon as it is idle. */
export interface DraftSession {
	readonly store: StoreApi<DraftSessionState>;
	readonly dispatch: (action: EventDraftAction) => void;
	/** Makes `save` wait until `task`, which may dispatch actions, has settled. */
	readonly trackTask: (task: Promise<unknown>) => void;
	/** Resolves when the latest state is stored or the write has failed. */
	readonly flush: () => Promise<void>;
	/** On rejection, the draft stays stored and editable. */
	readonly save: () => Promise<void>;
	readonly discard: () => Promise<void>;
}

export function createDraftSession(journal: JournalHandle, initialDraft: EventDraft): DraftSession {
	const { eventId } = initialDraft;
	const store = createStore<DraftSessionState>(() => ({
		draft: initialDraft,
		status: 'editing',
		autosaveError: null,
		pendingTaskCount: 0,
	}));
	const mutex = new Mutex();
	const pendingTasks = new Set<Promise<unknown>>();
	const attachedPhotoUris = initialDraft.values.photos.map(({ localUri }) => localUri);
	let storedDraft = initialDraft;

	function isClosed(): boolean {
		return ['saved', 'discarded'].includes(store.getState().status);
	}

	function flushDraft(): Promise<void> {
		return mutex.runExclusive(async () => {
			const { draft } = store.getState();
			if (isClosed() || draft === storedDraft) return;
			try {
				await (hasDraftChanges(draft)
					? storeDraft(journal, draft)
					: deleteDraft(journal, eventId));
				storedDraft = draft;
				if (store.getState().autosaveError) store.setState({ autosaveError: null });
			} catch (error) {
				store.setState({ autosaveError: error });
			}
		});
	}

	function closeSession(
		status: 'saved' | 'discarded',
		commit: () => Promise<void>,
	): Promise<void> {
		return mutex.runExclusive(async () => {
			if (isClosed()) return;
			await commit();
			store.setState({ status });
			await deleteUnreferencedPhotoFiles(journal, attachedPhotoUris);
		});
	}

	async function saveLatestDraft(): Promise<void> {
		const { draft } = store.getState();
		await saveEvent(journal, eventId, getDraftValues(draft));
		// An input method can commit text while the transaction runs.
		if (store.getState().draft !== draft) await saveLatestDraft();
	}

	return {
		store,
		flush: flushDraft,
		trackTask(task) {
			const settledTask = task.catch(journal.platform.reportError).then(() => {
				pendingTasks.delete(settledTask);
				store.setState({ pendingTaskCount: pendingTasks.size });
			});
			store.setState({ pendingTaskCount: pendingTasks.add(settledTask).size });
		},
		dispatch(action) {
			if (action.type === 'addPhoto') attachedPhotoUris.push(action.photo.localUri);
			if (isClosed()) {
				void deleteUnreferencedPhotoFiles(journal, attachedPhotoUris);
				return;
			}
			store.setState(({ draft }) => ({ draft: reduceEventDraft(draft, action) }));
			void flushDraft();
		},
		async save() {
			if (store.getState().status !== 'editing') return;
			store.setState({ status: 'saving' });
			try {
				while (pendingTasks.size > 0) await Promise.all(pendingTasks);
				await closeSession('saved', saveLatestDraft);
			} catch (error) {
				store.setState({ status: 'editing' });
				throw error;
			}
		},
		discard: () => closeSession('discarded', () => deleteDraft(journal, eventId)),
	};
}
