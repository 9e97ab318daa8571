import { CodedError } from './errors';
import { MAX_TAG_NAME_LENGTH } from './limits';
import { createRequiredTextSchema, isBlank, normalizeSingleLine } from './text-schema';

export interface JournalTag {
	readonly id: string;
	readonly name: string;
}

export interface TagUsage extends JournalTag {
	readonly eventCount: number;
}

export class TagError extends CodedError<'tagNameTaken'> {}

/** Maps " Summer ", "SUMMER" and "#summer" to "summer". */
export function normalizeTagName(text: string): string {
	return normalizeSingleLine(text)
		.replace(/^[#＃\s]+/, '')
		.toLowerCase()
		.normalize('NFC');
}

export const tagNameSchema = createRequiredTextSchema(MAX_TAG_NAME_LENGTH, normalizeTagName);

/** Returns `tagNames` unchanged when `text` is blank or already present. */
export function appendTagName(tagNames: readonly string[], text: string): readonly string[] {
	const tagName = normalizeTagName(text);
	return isBlank(tagName) || tagNames.includes(tagName) ? tagNames : [...tagNames, tagName];
}
