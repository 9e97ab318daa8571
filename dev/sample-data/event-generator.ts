import { addCalendarDays, padTwoDigits, type CalendarDate } from '@/domain/calendar-date';
import type { EventValues } from '@/domain/event';
import { EMPTY_PHOTO_METADATA, getPhotoPath } from '@/domain/photo';

import type { RandomSource } from './random-source';
import {
	ACTIVITIES,
	ADJECTIVES,
	COORDINATES_BY_PLACE,
	FAMILY_NAMES,
	GIVEN_NAMES,
	LANDMARKS,
	SAMPLE_CAMERA,
	SAMPLE_PHOTO_SIZE,
} from './vocabulary';

/** On 40% of the events. */
export const COMMON_TAG_NAME = 'family';
/** On one event in 1,000. */
export const RARE_TAG_NAME = 'eclipse';
export const TAG_NAMES = [COMMON_TAG_NAME, RARE_TAG_NAME, ...ACTIVITIES, ...LANDMARKS];

interface GeneratorContext {
	readonly random: RandomSource;
	readonly today: CalendarDate;
	readonly groupIds: readonly string[];
	readonly sharedPhotoUris?: readonly string[];
}

function generatePlace({
	getBoolean,
	getInteger,
	pickItem,
}: RandomSource): Pick<EventValues, 'placeName' | 'coordinates'> {
	if (getBoolean(0.3)) return { placeName: '', coordinates: null };
	const [city, { latitude, longitude }] = pickItem(Object.entries(COORDINATES_BY_PLACE));
	return {
		placeName: `${city} ${pickItem(LANDMARKS)} ${getInteger(1, 30)}`,
		coordinates: getBoolean(0.85)
			? {
					latitude: latitude + getInteger(-3000, 3000) / 10_000,
					longitude: longitude + getInteger(-3000, 3000) / 10_000,
				}
			: null,
	};
}

/** One event in 25 has a reminder, which makes 2,000 reminders in 50,000 events. */
export function generateEventValues(context: GeneratorContext, eventIndex: number): EventValues {
	const { getBoolean, getInteger, pickItem, generateUuid } = context.random;
	const generatePhrase = (): string =>
		`${pickItem(ADJECTIVES)} ${pickItem(ACTIVITIES)} by the ${pickItem(LANDMARKS)}`;
	const date = addCalendarDays(context.today, getInteger(-30 * 365, 365));
	const occurredAt = `${date}T${padTwoDigits(getInteger(0, 23))}:${padTwoDigits(getInteger(0, 59))}:00`;
	const contactNames = Array.from(
		{ length: getBoolean(0.4) ? getInteger(1, 3) : 0 },
		() => `${pickItem(GIVEN_NAMES)} ${pickItem(FAMILY_NAMES)}`,
	);
	const isRare = eventIndex % 1000 === 0;

	return {
		title: isRare ? `Eclipse over the ${pickItem(LANDMARKS)}` : generatePhrase(),
		notes: Array.from({ length: getInteger(0, 12) }, () => `${generatePhrase()}.`).join(' '),
		occurredAt,
		allDay: getBoolean(0.3),
		groupId: getBoolean(0.7) ? pickItem(context.groupIds) : null,
		starred: getBoolean(0.08),
		showCounter: getBoolean(0.85),
		...generatePlace(context.random),
		tagNames: [
			getBoolean(0.4) && COMMON_TAG_NAME,
			isRare && RARE_TAG_NAME,
			getBoolean(0.6) && pickItem(ACTIVITIES),
			getBoolean(0.4) && pickItem(LANDMARKS),
		].filter((tagName) => tagName !== false),
		contacts: [...new Set(contactNames)].map((displayName) => ({
			contactId: displayName,
			displayName,
		})),
		photos: Array.from({ length: getBoolean(0.3) ? getInteger(1, 3) : 0 }, generateUuid).map(
			(id) => ({
				...EMPTY_PHOTO_METADATA,
				...SAMPLE_CAMERA,
				...SAMPLE_PHOTO_SIZE,
				id,
				localUri: context.sharedPhotoUris
					? pickItem(context.sharedPhotoUris)
					: getPhotoPath(id),
				takenAt: occurredAt,
			}),
		),
		reminders: Array.from({ length: eventIndex % 25 === 0 ? 1 : 0 }, () => ({
			id: generateUuid(),
			kind: getBoolean(0.9) ? 'yearly' : 'once',
			offsetDays: getInteger(0, 30),
			timeOfDay: '09:00',
			enabled: true,
			isAwaitingPermission: false,
		})),
	};
}
