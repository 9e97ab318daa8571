import { useMutation } from '@tanstack/react-query';

import { usePlatform } from '@/providers/platform-provider';
import type { DraftSession } from '@/services/drafts/draft-session';
import {
	PositionError,
	requestCurrentPosition,
	type PositionErrorCode,
} from '@/services/places/current-position';

import { useToasts } from '../overlays/use-toasts';

interface PositionRequest {
	readonly isPending: boolean;
	readonly isDenied: boolean;
	readonly startRequest: () => void;
}

const DESCRIPTIONS_BY_CODE: Record<PositionErrorCode, string> = {
	permissionDenied:
		"Location access is off for Daymark. You can allow it in your phone's settings.",
	positionTimeout: 'It took too long. Try again outdoors, or type the place.',
	positionUnavailable: 'Check that location is turned on, then try again.',
};

function getErrorCode(error: unknown): PositionErrorCode {
	return error instanceof PositionError ? error.code : 'positionUnavailable';
}

/** Writes the current position to the draft. The request outlives the sheet, and Save waits for it. */
export function usePositionRequest(session: DraftSession): PositionRequest {
	const { locationSource } = usePlatform();
	const { showToast } = useToasts();
	const { mutateAsync, isPending, error } = useMutation({
		async mutationFn() {
			const initialCoordinates = session.store.getState().draft.values.coordinates;
			const coordinates = await requestCurrentPosition(locationSource);
			// A place that the user chose during the request takes precedence.
			if (session.store.getState().draft.values.coordinates === initialCoordinates)
				session.dispatch({ type: 'updateValues', values: { coordinates } });
		},
	});

	function showFailure(failure: unknown): void {
		showToast({
			message: "Couldn't find your location",
			description: DESCRIPTIONS_BY_CODE[getErrorCode(failure)],
		});
	}

	return {
		isPending,
		isDenied: getErrorCode(error) === 'permissionDenied',
		startRequest: () => session.trackTask(mutateAsync().catch(showFailure)),
	};
}
