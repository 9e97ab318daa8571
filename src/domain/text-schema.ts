import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** SQLite bindings truncate a string at its first NUL. */
function removeNulCharacters(text: string): string {
	return text.replaceAll('\0', '');
}

export function normalizeSingleLine(text: string): string {
	return removeNulCharacters(text)
		.replace(/[\t\n\r ]+/g, ' ')
		.trim();
}

export function normalizeMultiline(text: string): string {
	return removeNulCharacters(text).replace(/\r\n?/g, '\n');
}

/** True when `text` has only white space and zero-width characters. */
export function isBlank(text: string): boolean {
	return !/[^\s\u200B-\u200F\u2060]/.test(text);
}

/** `maxLength` counts grapheme clusters. */
export function createTextSchema(
	maxLength: number,
	normalizeText = normalizeSingleLine,
): z.ZodString {
	return z
		.string()
		.overwrite(normalizeText)
		.refine(
			(text) => text.length <= maxLength || countGraphemes(text) <= maxLength,
			`must have at most ${maxLength} grapheme clusters`,
		);
}

export function createRequiredTextSchema(
	maxLength: number,
	normalizeText = normalizeSingleLine,
): z.ZodString {
	return createTextSchema(maxLength, normalizeText).refine(
		(text) => !isBlank(text),
		'must not be blank',
	);
}
