export type BiometricAvailability = 'available' | 'unenrolled' | 'absent';

export interface BiometricSupport {
	readonly availability: BiometricAvailability;
	/** Android chooses among its enrolled sensors itself, which is reported as `unspecified`. */
	readonly method: 'faceId' | 'touchId' | 'unspecified';
}

export interface AuthenticationPrompt {
	readonly promptText: string;
	readonly cancelLabel: string;
	/** Whether the phone's own passcode, PIN or pattern is accepted as well as biometrics. */
	readonly isScreenLockAccepted: boolean;
}

export interface Authenticator {
	readonly getBiometricSupport: () => Promise<BiometricSupport>;
	readonly hasScreenLock: () => Promise<boolean>;
	/** Resolves to `false` when the user cancels or is not recognized. */
	readonly authenticateUser: (prompt: AuthenticationPrompt) => Promise<boolean>;
}

export interface ScreenCaptureBlocker {
	/** While enabled, the app switcher's preview does not show the app's content. */
	readonly setEnabled: (isEnabled: boolean) => Promise<void>;
}

export interface LockPlatform {
	readonly authenticator: Authenticator;
	readonly screenCaptureBlocker: ScreenCaptureBlocker;
	/** A monotonic clock: the time since boot, including sleep. The user cannot change it. */
	readonly getUptimeMs: () => number;
	/** Cryptographically secure. */
	readonly generateRandomBytes: (byteCount: number) => Uint8Array;
	/** Deletes the copies that system pickers and the PDF renderer leave outside the `FileStore`. */
	readonly clearCacheDirectory: () => Promise<void>;
}
