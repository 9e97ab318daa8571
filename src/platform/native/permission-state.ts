import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../permission';

/** Ignores `status`, which Android reports as denied for notifications before the first prompt. */
export function convertPermissionResponse({
	granted,
	canAskAgain,
}: PermissionResponse): PermissionState {
	if (granted) return 'granted';
	return canAskAgain ? 'undetermined' : 'denied';
}

/** The answer to a prompt is never undetermined, even when the system would prompt again. */
export function convertPromptResponse({ granted }: PermissionResponse): PermissionState {
	return granted ? 'granted' : 'denied';
}
