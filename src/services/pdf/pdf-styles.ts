import { fromByteArray } from 'base64-js';

import { createThemePalette, NEUTRAL_COLOUR } from '@/domain/theme-palette';
import { FONT_ROLES, type PdfPlatform } from '@/platform/pdf-platform';

import { PHOTO_GAP } from './photo-layout';

const { foreground, muted, border } = createThemePalette('light', NEUTRAL_COLOUR);

export function formatPercentage(fraction: number): string {
	return `${(fraction * 100).toFixed(3)}%`;
}

/** Uses borders instead of background colours, which a web view omits when it prints. */
const LAYOUT_RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-text-size-adjust: none; }
body { color: ${foreground}; font: 10.5pt/1.45 label, sans-serif; overflow-wrap: anywhere; }
article + article { break-before: page; }
.date { padding-bottom: 8pt; border-bottom: 0.75pt solid ${foreground}; color: ${muted}; }
h1 { margin-top: 20pt; font: 32pt/1.18 display, serif; }
h1.long { font-size: 22pt; }
.place { display: flex; gap: 5pt; margin-top: 8pt; color: ${muted}; }
.place svg { flex: none; width: 11pt; height: 15pt; fill: none; stroke: ${muted}; stroke-width: 1.3; }
.photos, .notes, .tags { margin-top: 22pt; }
.row { display: flex; break-inside: avoid; }
.row + .row { margin-top: ${formatPercentage(PHOTO_GAP)}; }
.frame { position: relative; }
.frame + .frame { margin-left: ${formatPercentage(PHOTO_GAP)}; }
.frame > * { position: absolute; top: 0; left: 0; width: 100%; height: 100%; border-radius: 7pt; }
img { object-fit: contain; }
.missing {
	display: flex; align-items: center; justify-content: center; overflow: hidden;
	border: 0.75pt solid ${border}; color: ${muted}; text-align: center;
}
.notes { font: 11pt/1.8 prose, serif; white-space: pre-wrap; unicode-bidi: plaintext; tab-size: 4; }
.tags li {
	display: inline-block; margin: 0 2pt 5pt 0; padding: 3pt 10pt;
	border: 0.75pt solid ${border}; border-radius: 11pt; font-size: 9pt;
}`;

export async function createStyleSheet(readFontFile: PdfPlatform['readFontFile']): Promise<string> {
	const fontRules = await Promise.all(
		FONT_ROLES.map(async (role) => {
			const fontUri = `data:font/ttf;base64,${fromByteArray(await readFontFile(role))}`;
			// Without `swap`, text is invisible if the web view prints before the font is decoded.
			return `@font-face { font-family: ${role}; font-display: swap; src: url(${fontUri}); }`;
		}),
	);
	return fontRules.join('\n') + LAYOUT_RULES;
}
