/** At 4 bytes per code point, the name stays within the usual limit of 255 bytes. */
const MAX_CODE_POINT_COUNT = 60;
const FALLBACK_NAME = 'Daymark';

/** Everything except the characters that file systems, file URIs and mail clients all accept. */
const UNSAFE_CHARACTER_PATTERN = /(?:[^\p{L}\p{M}\p{N}'’(),.&+!_-]\p{M}*)+/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

export function createPdfFileName(title: string): string {
	const safeTitle = title.replace(UNSAFE_CHARACTER_PATTERN, ' ').replace(/^[ .-]+/, '');
	const name = [...safeTitle]
		.slice(0, MAX_CODE_POINT_COUNT)
		.join('')
		.replace(/[ .]+$/, '');
	return `${name.replace(WINDOWS_DEVICE_NAME_PATTERN, '$1_$2') || FALLBACK_NAME}.pdf`;
}
