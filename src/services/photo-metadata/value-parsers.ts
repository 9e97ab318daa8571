/** ExifReader's value for a tag whose data lies outside the file. */
const FAULTY_VALUE = '<faulty value>';
const MAX_TEXT_LENGTH = 256;
const MAX_ISO = 10_000_000;
const CONTROL_CHARACTER_PATTERN = /[^\t -~\u0080-\uFFFF]/;
const LENS_PLACEHOLDER_PATTERN = /^(?:(?:[-0./\s]|mm|f)+|unknown.*|n\/a|none)$/i;
const NUMBER_PATTERN = /^([+-]?\d+(?:\.\d+)?)(?:\/(\d+))?$/;

/** Returns the first non-null result of `parseCandidate`; later candidates are not evaluated. */
export function findFirstValid<Candidate, Result>(
	candidates: readonly Candidate[],
	parseCandidate: (candidate: Candidate) => Result | null,
): Result | null {
	for (const candidate of candidates) {
		const result = parseCandidate(candidate);
		if (result !== null) return result;
	}
	return null;
}

function getFirstItem(value: unknown): unknown {
	return Array.isArray(value) ? value[0] : value;
}

/** Accepts a string, or ExifReader's array of NUL-separated strings. */
export function parseText(value: unknown): string | null {
	const item = getFirstItem(value);
	const text = typeof item === 'string' ? item.split('\0', 1)[0]?.trim() : undefined;
	if (!text || text === FAULTY_VALUE || text.length > MAX_TEXT_LENGTH) return null;
	return CONTROL_CHARACTER_PATTERN.test(text) ? null : text;
}

export function parseLensModel(value: unknown): string | null {
	const text = parseText(value);
	return text === null || LENS_PLACEHOLDER_PATTERN.test(text) ? null : text;
}

/** Accepts a number, `[numerator, denominator]`, "1.7" or "17/10". Otherwise returns `NaN`. */
export function parseRational(value: unknown): number {
	if (typeof value === 'number') return value;
	if (Array.isArray(value) && value.length === 2) return value[0] / value[1];
	const [, numerator, denominator = 1] = NUMBER_PATTERN.exec(parseText(value) ?? '') ?? [];
	return Number(numerator) / Number(denominator);
}

export function parsePositiveNumber(value: unknown, maxValue: number): number | null {
	const number = parseRational(value);
	return number > 0 && number <= maxValue ? number : null;
}

/** The tag can hold several integers, of which the first valid one applies. */
export function parseIsoSpeed(value: unknown): number | null {
	return findFirstValid([value].flat(), (item) =>
		parsePositiveNumber(Math.round(parseRational(item)), MAX_ISO),
	);
}
