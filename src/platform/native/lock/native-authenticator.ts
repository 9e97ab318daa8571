import {
	authenticateAsync,
	AuthenticationType,
	getEnrolledLevelAsync,
	hasHardwareAsync,
	isEnrolledAsync,
	SecurityLevel,
	supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type {
	Authenticator,
	BiometricAvailability,
	BiometricSupport,
} from '@/platform/lock-platform';

async function getAvailability(): Promise<BiometricAvailability> {
	// iOS also reports no hardware when the user has denied Face ID to the app.
	if (!(await hasHardwareAsync())) return 'absent';
	return (await isEnrolledAsync()) ? 'available' : 'unenrolled';
}

async function getMethod(): Promise<BiometricSupport['method']> {
	if (Platform.OS !== 'ios') return 'unspecified';
	const types = await supportedAuthenticationTypesAsync();
	if (types.includes(AuthenticationType.FACIAL_RECOGNITION)) return 'faceId';
	return types.includes(AuthenticationType.FINGERPRINT) ? 'touchId' : 'unspecified';
}

export const nativeAuthenticator: Authenticator = {
	getBiometricSupport: async () => ({
		availability: await getAvailability(),
		method: await getMethod(),
	}),
	hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
	async authenticateUser({ promptText, cancelLabel, isScreenLockAccepted }) {
		const { success } = await authenticateAsync({
			promptMessage: promptText,
			cancelLabel,
			// An empty `fallbackLabel` hides the "Enter Password" button on iOS.
			...(!isScreenLockAccepted && { disableDeviceFallback: true, fallbackLabel: '' }),
		});
		return success;
	},
};
