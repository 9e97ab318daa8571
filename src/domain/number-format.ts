const integerFormatter = new Intl.NumberFormat('en-US');

/** Groups digits in the English style, because the numbers appear inside English sentences. */
export function formatInteger(value: number): string {
	return integerFormatter.format(value);
}

export function selectPluralForm(count: number, singular: string, plural = `${singular}s`): string {
	return count === 1 ? singular : plural;
}

export function formatCount(count: number, singular: string, plural?: string): string {
	return `${formatInteger(count)} ${selectPluralForm(count, singular, plural)}`;
}

export function formatEventCount(count: number): string {
	return formatCount(count, 'memory', 'memories');
}
