import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { CorePlatform } from '@/platform/core-platform';

import { createDirectoryFileStore } from './directory-file-store';
import { createNodeSqlDriver } from './node-sql-driver';
import { createFakeClock, type FakeClock } from '../fakes/fake-clock';
import { createFakeLifecycle, type FakeLifecycle } from '../fakes/fake-lifecycle';
import { createInMemorySecretStore } from '../fakes/in-memory-secret-store';

export interface NodePlatform extends CorePlatform {
	readonly clock: FakeClock;
	readonly lifecycle: FakeLifecycle;
	readonly rootDirectory: string;
	readonly reportedErrors: unknown[];
	readonly deleteRootDirectory: () => void;
}

/** An empty installation in a new temporary directory, with its clock at 2027-01-07T12:00Z. */
export function createNodePlatform(): NodePlatform {
	const rootDirectory = mkdtempSync(join(tmpdir(), 'daymark-'));
	const reportedErrors: unknown[] = [];
	return {
		rootDirectory,
		reportedErrors,
		deleteRootDirectory: () => rmSync(rootDirectory, { recursive: true, force: true }),
		sqlDriver: createNodeSqlDriver(rootDirectory),
		fileStore: createDirectoryFileStore(rootDirectory),
		secretStore: createInMemorySecretStore(),
		clock: createFakeClock('2027-01-07T12:00:00Z'),
		lifecycle: createFakeLifecycle(),
		generateUuid: () => randomUUID(),
		getRegionalPreferences: () => ({ locale: 'en-GB', is24HourClock: true, firstWeekday: 1 }),
		setWakeLockEnabled: async () => undefined,
		reportError: (error) => void reportedErrors.push(error),
	};
}
