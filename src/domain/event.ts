import type { TimeOfDay, WallClockDateTime } from './calendar-date';
import type { EventPhoto } from './photo';

/** Decimal degrees; south and west are negative. */
export interface Coordinates {
	readonly latitude: number;
	readonly longitude: number;
}

export interface EventContact {
	/** The identifier in the device's address book. */
	readonly contactId: string;
	readonly displayName: string;
}

export interface EventReminder {
	readonly id: string;
	readonly kind: 'once' | 'yearly';
	readonly offsetDays: number;
	readonly timeOfDay: TimeOfDay;
	readonly enabled: boolean;
	/** True when a denied notification permission, rather than the user, disabled the reminder. */
	readonly isAwaitingPermission: boolean;
}

/** Everything about an event that the user can edit. */
export interface EventValues {
	readonly title: string;
	readonly notes: string;
	readonly occurredAt: WallClockDateTime;
	readonly allDay: boolean;
	readonly groupId: string | null;
	readonly starred: boolean;
	readonly showCounter: boolean;
	/** Empty when the event has no place name. */
	readonly placeName: string;
	readonly coordinates: Coordinates | null;
	readonly photos: readonly EventPhoto[];
	readonly tagNames: readonly string[];
	readonly contacts: readonly EventContact[];
	readonly reminders: readonly EventReminder[];
}

/** The fields that a list row shows. */
export interface EventSummary {
	readonly id: string;
	readonly title: string;
	readonly occurredAt: WallClockDateTime;
	readonly starred: boolean;
	readonly showCounter: boolean;
	readonly hasYearlyReminder: boolean;
	readonly groupName: string | null;
	readonly groupColour: string | null;
	/** `localUri` of the first photo. */
	readonly coverPhotoUri: string | null;
}

export interface EventDetail extends EventSummary, EventValues {}

export function createEventValues(occurredAt: WallClockDateTime): EventValues {
	return {
		title: '',
		notes: '',
		occurredAt,
		allDay: false,
		groupId: null,
		starred: false,
		showCounter: true,
		placeName: '',
		coordinates: null,
		photos: [],
		tagNames: [],
		contacts: [],
		reminders: [],
	};
}
