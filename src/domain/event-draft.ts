import { dequal } from 'dequal';

import type { EventContact, EventValues } from './event';
import { EVENT_VALUE_KEYS } from './event-schema';
import type { EventPhoto } from './photo';
import { appendTagName } from './tag';

export interface EventDraft {
	/** Assigned when the editor opens, which makes saving the same draft twice idempotent. */
	readonly eventId: string;
	readonly isNewEvent: boolean;
	/** The values before the user's edits. */
	readonly baseline: EventValues;
	readonly values: EventValues;
	/** Tag text that was typed but not confirmed. It is saved with the event. */
	readonly pendingTagText: string;
	/** False while `values.occurredAt` is only the default, the time at which the editor opened. */
	readonly isDateSet: boolean;
}

export type EventDraftAction =
	| { readonly type: 'updateValues'; readonly values: Partial<EventValues> }
	| { readonly type: 'addPhoto'; readonly photo: EventPhoto }
	| { readonly type: 'removePhoto'; readonly photoId: string }
	| { readonly type: 'movePhoto'; readonly photoId: string; readonly targetIndex: number }
	| { readonly type: 'addContact'; readonly contact: EventContact }
	| { readonly type: 'setPendingTagText'; readonly text: string }
	| { readonly type: 'addTag'; readonly text: string }
	| { readonly type: 'removeTag'; readonly tagName: string };

function mapEventValues(getValue: (key: keyof EventValues) => unknown): EventValues {
	const entries = EVENT_VALUE_KEYS.map((key) => [key, getValue(key)]);
	return Object.fromEntries(entries) as EventValues;
}

export function createEventDraft(
	eventId: string,
	source: EventValues,
	flags: Pick<EventDraft, 'isNewEvent' | 'isDateSet'>,
): EventDraft {
	const values = mapEventValues((key) => source[key]);
	return { eventId, baseline: values, values, pendingTagText: '', ...flags };
}

/** Reapplies the edits in `draft` to an event that may have changed since the draft was stored. */
export function rebaseEventDraft(draft: EventDraft, current: EventValues): EventDraft {
	return {
		...draft,
		isNewEvent: false,
		baseline: mapEventValues((key) => current[key]),
		values: mapEventValues((key) =>
			dequal(draft.values[key], draft.baseline[key]) ? current[key] : draft.values[key],
		),
	};
}

/** Returns the values to save, including the unconfirmed tag. */
export function getDraftValues({ values, pendingTagText }: EventDraft): EventValues {
	return { ...values, tagNames: appendTagName(values.tagNames, pendingTagText) };
}

export function hasDraftChanges(draft: EventDraft): boolean {
	return !dequal(getDraftValues(draft), draft.baseline);
}

function updateValues(draft: EventDraft, values: Partial<EventValues>): EventDraft {
	return {
		...draft,
		values: { ...draft.values, ...values },
		isDateSet: draft.isDateSet || values.occurredAt !== undefined,
	};
}

export function reduceEventDraft(draft: EventDraft, action: EventDraftAction): EventDraft {
	const { photos, tagNames, contacts } = draft.values;
	switch (action.type) {
		case 'updateValues':
			return updateValues(draft, action.values);
		case 'addPhoto':
			return updateValues(draft, { photos: [...photos, action.photo] });
		case 'removePhoto':
			return updateValues(draft, {
				photos: photos.filter(({ id }) => id !== action.photoId),
			});
		case 'movePhoto': {
			const reorderedPhotos = photos.filter(({ id }) => id !== action.photoId);
			const movedPhotos = photos.filter(({ id }) => id === action.photoId);
			reorderedPhotos.splice(Math.max(0, action.targetIndex), 0, ...movedPhotos);
			return updateValues(draft, { photos: reorderedPhotos });
		}
		case 'addContact': {
			const otherContacts = contacts.filter(
				({ contactId }) => contactId !== action.contact.contactId,
			);
			return updateValues(draft, { contacts: [...otherContacts, action.contact] });
		}
		case 'setPendingTagText':
			return { ...draft, pendingTagText: action.text };
		case 'addTag':
			return {
				...updateValues(draft, { tagNames: appendTagName(tagNames, action.text) }),
				pendingTagText: '',
			};
		case 'removeTag':
			return updateValues(draft, {
				tagNames: tagNames.filter((name) => name !== action.tagName),
			});
	}
}
