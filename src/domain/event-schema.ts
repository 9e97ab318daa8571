import { z } from 'zod';

import { isSupportedDate } from './calendar-month';
import { JournalError } from './errors';
import type { EventValues } from './event';
import {
	MAX_NOTES_LENGTH,
	MAX_PHOTO_COUNT,
	MAX_PLACE_NAME_LENGTH,
	MAX_REMINDER_OFFSET_DAYS,
	MAX_TITLE_LENGTH,
	MAX_YEAR,
	MIN_YEAR,
} from './limits';
import type { EventPhoto } from './photo';
import { tagNameSchema } from './tag';
import {
	createRequiredTextSchema,
	createTextSchema,
	normalizeMultiline,
	normalizeSingleLine,
} from './text-schema';

export const occurredAtSchema = z.iso
	.datetime({ local: true, precision: 0 })
	.length('YYYY-MM-DDTHH:mm:ss'.length)
	.refine(isSupportedDate, `year must be in ${MIN_YEAR}..${MAX_YEAR}`);

const reminderSchema = z.object({
	id: z.string(),
	kind: z.enum(['once', 'yearly']),
	offsetDays: z.int().min(0).max(MAX_REMINDER_OFFSET_DAYS),
	timeOfDay: z.iso.time({ precision: -1 }),
	enabled: z.boolean(),
	isAwaitingPermission: z.boolean(),
});

const eventValuesSchema = z.object({
	title: createRequiredTextSchema(MAX_TITLE_LENGTH),
	notes: createTextSchema(MAX_NOTES_LENGTH, normalizeMultiline),
	occurredAt: occurredAtSchema,
	allDay: z.boolean(),
	groupId: z.string().nullable(),
	starred: z.boolean(),
	showCounter: z.boolean(),
	placeName: createTextSchema(MAX_PLACE_NAME_LENGTH),
	coordinates: z
		.object({ latitude: z.number().min(-90).max(90), longitude: z.number().min(-180).max(180) })
		.nullable(),
	photos: z.array(z.custom<EventPhoto>()).max(MAX_PHOTO_COUNT),
	tagNames: z.array(tagNameSchema).transform((tagNames) => [...new Set(tagNames)]),
	contacts: z.array(
		z.object({ contactId: z.string(), displayName: z.string().overwrite(normalizeSingleLine) }),
	),
	reminders: z.array(reminderSchema),
}) satisfies z.ZodType<EventValues>;

export const EVENT_VALUE_KEYS = eventValuesSchema.keyof().options;

export function findInvalidFields(values: EventValues): (keyof EventValues)[] {
	return EVENT_VALUE_KEYS.filter(
		(key) => !eventValuesSchema.shape[key].safeParse(values[key]).success,
	);
}

/** Returns normalized values, or throws `eventInvalid`. The message omits the user's text. */
export function parseEventValues(values: EventValues): EventValues {
	const result = eventValuesSchema.safeParse(values);
	if (result.success) return result.data;
	const issues = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
	throw new JournalError('eventInvalid', `Invalid event values (${issues.join('; ')})`);
}
