import { and, count, eq, ne, sql } from 'drizzle-orm';

import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { events, groups } from '@/db/schema';
import {
	foldGroupName,
	GroupError,
	groupNameSchema,
	type EventGroup,
	type GroupValues,
} from '@/domain/group';

import { getCurrentInstant } from '../current-time';
import { commitChange, type JournalHandle } from '../journal';

export interface GroupOverview {
	readonly groups: readonly EventGroup[];
	readonly ungroupedEventCount: number;
}

export function listGroups(journal: JournalHandle): Promise<GroupOverview> {
	return journal.database.runQuery(async (executor) => {
		const groupRows = await executor
			.select({ id: groups.id, name: groups.name, colour: groups.colour })
			.from(groups)
			.orderBy(groups.sortOrder);
		const countRows = await executor
			.select({ groupId: events.groupId, eventCount: count() })
			.from(events)
			.where(IS_ACTIVE_EVENT)
			.groupBy(events.groupId);
		const countsByGroupId = new Map(countRows.map((row) => [row.groupId, row.eventCount]));
		return {
			groups: groupRows.map((group) => ({
				...group,
				eventCount: countsByGroupId.get(group.id) ?? 0,
			})),
			ungroupedEventCount: countsByGroupId.get(null) ?? 0,
		};
	});
}

/** Updates the group, or creates it at the end of the list. */
export function saveGroup(
	journal: JournalHandle,
	groupId: string,
	values: GroupValues,
): Promise<void> {
	return commitChange(journal, { type: 'groups' }, async (executor) => {
		const name = groupNameSchema.parse(values.name);
		const columns = { name, normalizedName: foldGroupName(name), colour: values.colour };
		const [conflictingGroup] = await executor
			.select({ id: groups.id })
			.from(groups)
			.where(and(eq(groups.normalizedName, columns.normalizedName), ne(groups.id, groupId)));
		if (conflictingGroup)
			throw new GroupError(
				'groupNameTaken',
				`name is in use by group ${conflictingGroup.id}`,
			);
		await executor
			.insert(groups)
			.values({
				...columns,
				id: groupId,
				sortOrder: sql`(select coalesce(max(sort_order) + 1, 0) from ${groups})`,
				createdAt: getCurrentInstant(journal.platform.clock),
			})
			.onConflictDoUpdate({ target: groups.id, set: columns });
	});
}

/** The foreign key sets `groupId` to NULL on the group's events. */
export async function deleteGroup(journal: JournalHandle, groupId: string): Promise<void> {
	await commitChange(journal, { type: 'groups' }, (executor) =>
		executor.delete(groups).where(eq(groups.id, groupId)),
	);
}
