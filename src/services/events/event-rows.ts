import type { eventContacts, events } from '@/db/schema';
import type { EventValues } from '@/domain/event';
import { normalizeSearchText } from '@/domain/search-normalization';

type EventColumns = Omit<typeof events.$inferInsert, 'id' | 'createdAt' | 'updatedAt'>;

/** Maps validated values to the stored and the derived columns of `events`. */
export function createEventColumns(values: EventValues): EventColumns {
	return {
		title: values.title,
		normalizedTitle: normalizeSearchText(values.title),
		notes: values.notes,
		occurredAt: values.occurredAt,
		allDay: values.allDay,
		groupId: values.groupId,
		starred: values.starred,
		showCounter: values.showCounter,
		hasYearlyReminder: values.reminders.some(({ kind }) => kind === 'yearly'),
		placeName: values.placeName || null,
		normalizedPlaceName: normalizeSearchText(values.placeName) || null,
		latitude: values.coordinates?.latitude ?? null,
		longitude: values.coordinates?.longitude ?? null,
		deletedAt: null,
	};
}

export function createContactRows(
	eventId: string,
	values: EventValues,
	generateUuid: () => string,
): (typeof eventContacts.$inferInsert)[] {
	return values.contacts.map((contact) => ({
		...contact,
		id: generateUuid(),
		eventId,
		normalizedName: normalizeSearchText(contact.displayName),
		occurredAt: values.occurredAt,
	}));
}
