import escapeHtml from 'escape-html';

import { formatCoordinates } from '@/domain/coordinates';
import { formatEventDateTime, type DateFormatter } from '@/domain/date-format';
import type { EventValues } from '@/domain/event';

import { formatPercentage } from './pdf-styles';
import type { PhotoFrame } from './photo-layout';

/** `photo` is a data URI, or `null` when the photo's file is missing or damaged. */
export type EmbeddedPhotoFrame = PhotoFrame<string | null>;

const LONG_TITLE_LENGTH = 48;
const CONTENT_SECURITY_POLICY =
	"default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";
const PLACE_ICON =
	'<svg viewBox="0 0 16 16"><path d="M8 15 3.8 10A5.4 5.4 0 1 1 12.2 10Z"/><circle cx="8" cy="6.6" r="1.8"/></svg>';

function createPlaceHtml({ placeName, coordinates }: EventValues): string {
	const placeText = placeName || (coordinates && formatCoordinates(coordinates));
	return placeText
		? `<p class="place" dir="auto">${PLACE_ICON}<span>${escapeHtml(placeText)}</span></p>`
		: '';
}

function createFrameHtml({ photo, width, height }: EmbeddedPhotoFrame): string {
	const content = photo
		? `<img alt="" src="${photo}">`
		: '<p class="missing">Photo unavailable</p>';
	// A percentage of padding refers to the row's width, so the frame has its size without an image.
	const style = `width: ${formatPercentage(width)}; padding-top: ${formatPercentage(height)}`;
	return `<div class="frame" style="${style}">${content}</div>`;
}

export function createEventHtml(
	event: EventValues,
	photoRows: readonly EmbeddedPhotoFrame[][],
	formatDate: DateFormatter,
): string {
	const titleClass = event.title.length > LONG_TITLE_LENGTH ? 'long' : '';
	const photosHtml = photoRows
		.map((row) => `<div class="row">${row.map(createFrameHtml).join('')}</div>`)
		.join('');
	// Trailing line breaks could produce a blank page.
	const notesHtml = escapeHtml(event.notes.trimEnd());
	const tagsHtml = event.tagNames
		.map((name) => `<li dir="auto">${escapeHtml(name)}</li>`)
		.join(' ');
	return `<article>
<p class="date">${escapeHtml(formatEventDateTime(event, formatDate))}</p>
<h1 class="${titleClass}" dir="auto">${escapeHtml(event.title)}</h1>
${createPlaceHtml(event)}
${photosHtml && `<div class="photos">${photosHtml}</div>`}
${notesHtml && `<p class="notes">${notesHtml}</p>`}
${tagsHtml && `<ul class="tags">${tagsHtml}</ul>`}
</article>`;
}

/** `locale` selects the regional forms of CJK characters. */
export function createDocumentHtml(bodyHtml: string, styleSheet: string, locale: string): string {
	return `<!doctype html>
<html lang="${escapeHtml(locale)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<style>${styleSheet}</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}
