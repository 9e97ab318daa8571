import { onTestFinished, vi } from 'vitest';

import { createEmitter } from '@/domain/emitter';
import { startBackupQueue, type BackupQueue } from '@/services/backup/backup-queue';

import type { NodeInstallation } from './node-installation';

interface TestQueue extends BackupQueue {
	/** Advances the timeouts and the clock, and waits for the work that this starts. */
	readonly advanceTime: (durationMs: number) => Promise<void>;
	readonly reconnectNetwork: () => Promise<void>;
}

/** Launches the app: reopens the journal and starts its queue, under fake timeouts. */
export async function launchTestQueue(installation: NodeInstallation): Promise<TestQueue> {
	await installation.reopenJournal();
	vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
	onTestFinished(() => void vi.useRealTimers());
	const reconnections = createEmitter<undefined>();
	const queue = startBackupQueue(installation.journal, {
		cloudStorage: { serviceName: 'Test Cloud', store: installation.store, accountPicker: null },
		networkMonitor: { subscribeToReconnection: reconnections.subscribe },
	});

	async function waitUntilIdle(): Promise<void> {
		await new Promise(setImmediate);
		await queue.waitUntilIdle();
	}

	await waitUntilIdle();
	return {
		...queue,
		waitUntilIdle,
		async advanceTime(durationMs) {
			await waitUntilIdle();
			installation.platform.clock.advanceTime(durationMs);
			vi.advanceTimersByTime(durationMs);
			await waitUntilIdle();
		},
		reconnectNetwork() {
			installation.storeMode = 'working';
			reconnections.emit(undefined);
			return waitUntilIdle();
		},
	};
}
