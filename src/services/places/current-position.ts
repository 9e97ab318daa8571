import { CodedError } from '@/domain/errors';
import type { Coordinates } from '@/domain/event';
import type { LocationSource } from '@/platform/place-platform';

export type PositionErrorCode = 'permissionDenied' | 'positionTimeout' | 'positionUnavailable';

export class PositionError extends CodedError<PositionErrorCode> {}

const POSITION_TIMEOUT_MS = 10_000;
/** An older position could be a place that the user has left. */
const MAX_POSITION_AGE_MS = 60_000;

async function readPositionWithTimeout(
	locationSource: LocationSource,
): Promise<Coordinates | null> {
	let timer: ReturnType<typeof setTimeout> | undefined;
	const timeout = new Promise<null>((resolve) => {
		timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
	});
	try {
		return (
			(await Promise.race([locationSource.getCurrentPosition(), timeout])) ??
			(await locationSource.getLastKnownPosition(MAX_POSITION_AGE_MS))
		);
	} catch (cause) {
		throw new PositionError('positionUnavailable', 'The location source rejected', { cause });
	} finally {
		clearTimeout(timer);
	}
}

/** Requests the permission if necessary. The timeout starts after the user has answered. */
export async function requestCurrentPosition(locationSource: LocationSource): Promise<Coordinates> {
	const permissionState = await locationSource.requestPermission();
	if (permissionState !== 'granted')
		throw new PositionError(
			'permissionDenied',
			`The location permission is ${permissionState}`,
		);
	const position = await readPositionWithTimeout(locationSource);
	if (!position)
		throw new PositionError('positionTimeout', `No position within ${POSITION_TIMEOUT_MS} ms`);
	return position;
}
