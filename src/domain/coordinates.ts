import type { Coordinates } from './event';

/** Four decimal places resolve about 11 m. */
const DISPLAY_FRACTION_DIGITS = 4;

function formatDegrees(degrees: number, positiveSuffix: string, negativeSuffix: string): string {
	const magnitude = Math.abs(degrees).toFixed(DISPLAY_FRACTION_DIGITS);
	const isNegative = degrees < 0 && Number(magnitude) > 0;
	return `${magnitude}° ${isNegative ? negativeSuffix : positiveSuffix}`;
}

/** For example "43.2630° N, 2.9350° W". */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
	return `${formatDegrees(latitude, 'N', 'S')}, ${formatDegrees(longitude, 'E', 'W')}`;
}
