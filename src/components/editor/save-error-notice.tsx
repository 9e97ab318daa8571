import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { JournalError } from '@/domain/errors';
import type { EventValues } from '@/domain/event';
import { getDraftValues } from '@/domain/event-draft';
import { findInvalidFields } from '@/domain/event-schema';
import {
	MAX_NOTES_LENGTH,
	MAX_PHOTO_COUNT,
	MAX_PLACE_NAME_LENGTH,
	MAX_TAG_NAME_LENGTH,
	MAX_YEAR,
	MIN_YEAR,
} from '@/domain/limits';
import { formatInteger } from '@/domain/number-format';
import type { DraftFieldProps } from '@/hooks/use-draft-value';

import { describeFailure } from '../overlays/use-toasts';
import { NoticeBanner } from '../ui/notice-banner';

/** Omits the title, whose own error is directly below this notice. */
const MESSAGES_BY_FIELD: Partial<Record<keyof EventValues, string>> = {
	notes: `Shorten the notes to ${formatInteger(MAX_NOTES_LENGTH)} characters to save.`,
	placeName: `Shorten the place to ${MAX_PLACE_NAME_LENGTH} characters to save.`,
	tagNames: `Shorten the tag to ${MAX_TAG_NAME_LENGTH} characters to save.`,
	occurredAt: `Choose a date from ${MIN_YEAR} to ${MAX_YEAR} to save.`,
	photos: `Keep at most ${MAX_PHOTO_COUNT} photos to save.`,
};

export function SaveErrorNotice({
	session,
	saveError,
}: DraftFieldProps & { readonly saveError: unknown }): ReactNode {
	const message = useStore(session.store, ({ draft, autosaveError }) => {
		const isValidationError =
			saveError instanceof JournalError && saveError.code === 'eventInvalid';
		if (saveError && !isValidationError)
			return `Couldn't save, but your changes are still here. ${describeFailure(saveError)}`;
		if (autosaveError)
			return `Your latest changes aren't stored yet. ${describeFailure(autosaveError)}`;
		const invalidFields = isValidationError ? findInvalidFields(getDraftValues(draft)) : [];
		return invalidFields.flatMap((field) => MESSAGES_BY_FIELD[field] ?? []).join(' ');
	});
	return message ? <NoticeBanner isError icon={CircleAlert} message={message} /> : null;
}
