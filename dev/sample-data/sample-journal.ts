import { addCalendarDays } from '@/domain/calendar-date';
import { createEventValues, type EventValues } from '@/domain/event';
import { EMPTY_PHOTO_METADATA } from '@/domain/photo';
import { getCurrentDate } from '@/services/current-time';
import { saveEvent } from '@/services/events/event-service';
import { commitChange, type JournalHandle } from '@/services/journal';

import { insertSampleGroups } from './bulk-insert';
import { COORDINATES_BY_PLACE, SAMPLE_CAMERA, SAMPLE_PHOTO_SIZE } from './vocabulary';

interface SampleEvent extends Partial<EventValues> {
	readonly dayOffset: number;
	readonly placeName?: keyof typeof COORDINATES_BY_PLACE;
	readonly groupName?: string;
	readonly photoIndexes?: readonly number[];
	readonly contactNames?: readonly string[];
	readonly isYearly?: boolean;
}

const SAMPLE_EVENTS: readonly SampleEvent[] = [
	{ title: 'Flight to Kyoto', dayOffset: 40, groupName: 'Travel', placeName: 'Kyoto' },
	{
		title: 'First snow',
		dayOffset: 0,
		groupName: 'Home',
		photoIndexes: [1],
		notes: 'The whole street went quiet.',
	},
	{
		title: 'Our wedding',
		dayOffset: -12,
		groupName: 'Family',
		placeName: 'Lisbon',
		photoIndexes: [2],
		starred: true,
		isYearly: true,
		tagNames: ['family'],
		contactNames: ['Sam Rivera', 'Ana Costa'],
	},
	{
		title: 'Beach day',
		dayOffset: -146,
		groupName: 'Friends',
		placeName: 'Brighton',
		photoIndexes: [4],
		tagNames: ['summer'],
	},
	{
		title: 'Northern lights',
		dayOffset: -340,
		groupName: 'Travel',
		placeName: 'Tromsø',
		photoIndexes: [1],
		starred: true,
	},
	{
		title: 'Keys to the new flat',
		dayOffset: -610,
		groupName: 'Home',
		allDay: true,
		isYearly: true,
	},
	{
		title: 'Bilbao by the river',
		dayOffset: -949,
		groupName: 'Travel',
		placeName: 'Bilbao',
		photoIndexes: [0, 3],
		tagNames: ['summer'],
		contactNames: ['Sam Rivera'],
		isYearly: true,
		notes: 'We walked from the old town to the museum and stayed until dark.',
	},
	{ title: 'Graduation', dayOffset: -3480, placeName: 'Łódź', allDay: true },
	{
		title: 'Mom’s birthday',
		dayOffset: -25_180,
		groupName: 'Family',
		allDay: true,
		isYearly: true,
		tagNames: ['family'],
	},
];

/** Fills an empty journal with a few events around the current date. */
export async function createSampleJournal(
	journal: JournalHandle,
	photoUris: readonly string[],
): Promise<void> {
	const { clock, generateUuid } = journal.platform;
	const today = getCurrentDate(clock);
	const groupIds = await commitChange(journal, { type: 'groups' }, (executor) =>
		insertSampleGroups(executor, journal.platform),
	);

	for (const {
		dayOffset,
		groupName = '',
		photoIndexes = [],
		contactNames = [],
		isYearly,
		...values
	} of SAMPLE_EVENTS) {
		const occurredAt = `${addCalendarDays(today, dayOffset)}T10:14:05`;
		const coordinates = values.placeName ? COORDINATES_BY_PLACE[values.placeName] : null;
		await saveEvent(journal, generateUuid(), {
			...createEventValues(occurredAt),
			...values,
			coordinates,
			groupId: groupIds[groupName] ?? null,
			contacts: contactNames.map((displayName) => ({ contactId: displayName, displayName })),
			photos: photoUris
				.filter((_, photoIndex) => photoIndexes.includes(photoIndex))
				.map((localUri) => ({
					...EMPTY_PHOTO_METADATA,
					...SAMPLE_CAMERA,
					...SAMPLE_PHOTO_SIZE,
					id: generateUuid(),
					localUri,
					takenAt: occurredAt,
					takenAtOffsetMinutes: 120,
					gpsLat: coordinates?.latitude ?? null,
					gpsLng: coordinates?.longitude ?? null,
				})),
			reminders: isYearly
				? [
						{
							id: generateUuid(),
							kind: 'yearly',
							offsetDays: 1,
							timeOfDay: '09:00',
							enabled: true,
							isAwaitingPermission: false,
						},
					]
				: [],
		});
	}
}
