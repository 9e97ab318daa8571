import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import { taskCheckpoints } from '@/db/schema';

import type { JournalHandle } from './journal';

/** Returns `null` when the checkpoint is absent or does not match `schema`. */
export async function readCheckpoint<Value>(
	journal: JournalHandle,
	taskName: string,
	schema: z.ZodType<Value>,
): Promise<Value | null> {
	const [row] = await journal.database.runQuery((executor) =>
		executor.select().from(taskCheckpoints).where(eq(taskCheckpoints.taskName, taskName)),
	);
	return schema.safeParse(row?.value).data ?? null;
}

export async function writeCheckpoint(
	journal: JournalHandle,
	taskName: string,
	value: object,
): Promise<void> {
	await journal.database.runQuery((executor) =>
		executor
			.insert(taskCheckpoints)
			.values({ taskName, value })
			.onConflictDoUpdate({ target: taskCheckpoints.taskName, set: { value } }),
	);
}
