import type { PageLayout } from '@/platform/pdf-platform';

interface PaperSize extends PageLayout {
	readonly name: string;
}

const MARGIN_POINTS = 56;
const A4: PaperSize = { name: 'A4', width: 595, height: 842, margin: MARGIN_POINTS };
const US_LETTER: PaperSize = { name: 'US Letter', width: 612, height: 792, margin: MARGIN_POINTS };

/** The territories whose `paperSize` is US-Letter in the Unicode CLDR. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function selectPaperSize(regionCode: string | null): PaperSize {
	return LETTER_REGION_CODES.includes(regionCode ?? '') ? US_LETTER : A4;
}
