/** Letters and punctuation that Unicode normalization does not decompose. */
const CHARACTER_FOLDINGS: Readonly<Record<string, string>> = {
	ß: 'ss',
	æ: 'ae',
	œ: 'oe',
	þ: 'th',
	ø: 'o',
	ł: 'l',
	đ: 'd',
	ð: 'd',
	ħ: 'h',
	ŧ: 't',
	ı: 'i',
	ς: 'σ',
	'‘': "'",
	'’': "'",
	ʼ: "'",
	ʻ: "'",
	'“': '"',
	'”': '"',
	'„': '"',
	'‐': '-',
	'–': '-',
	'—': '-',
};
const FOLDED_CHARACTER_PATTERN = new RegExp(`[${Object.keys(CHARACTER_FOLDINGS).join('')}]`, 'g');

/**
 * Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and invisible characters.
 * Marks that form a different letter, such as kana voicing marks and Indic vowel signs, are kept.
 */
const IGNORED_CHARACTER_PATTERN =
	/[\u0300-\u036F]|[\u0591-\u05BD]|[\u05C1\u05C2]|[\u064B-\u0652]|\uFE0F|[\u00AD\u200B\u200E\u200F]|\0/g;

/** Stored in the `normalized*` columns: a change here requires a migration that recomputes them. */
export function normalizeSearchText(text: string): string {
	return text
		.normalize('NFKD')
		.toLowerCase()
		.replace(IGNORED_CHARACTER_PATTERN, '')
		.replace(
			FOLDED_CHARACTER_PATTERN,
			(character) => CHARACTER_FOLDINGS[character] ?? character,
		)
		.normalize('NFC')
		.replace(/\s+/g, ' ')
		.trim();
}
