import { GoogleSignin } from '@react-native-google-signin/google-signin';

import { BackupError } from '@/domain/backup-errors';
import type { CloudStorage } from '@/platform/backup-platform';

import { createDriveBackupStore } from './drive-backup-store';
import { createDriveClient, type AccessTokenSource } from './drive-client';
import { sendNativeRequest } from './native-http-transport';
import { isInternetReachable } from './native-network-monitor';

const API_ORIGIN = 'https://www.googleapis.com';
const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
/** `getTokens` rejects with one code for every failure; only the message names the cause. */
const NETWORK_ERROR_PATTERN = /network|timeout|unavailable/i;

const googleTokenSource: AccessTokenSource = {
	async getAccessToken() {
		if (!GoogleSignin.hasPreviousSignIn())
			throw new BackupError('signedOut', 'No Google account is signed in');
		try {
			return (await GoogleSignin.getTokens()).accessToken;
		} catch (cause) {
			const isOffline =
				NETWORK_ERROR_PATTERN.test(String(cause)) || !(await isInternetReachable());
			throw new BackupError(isOffline ? 'offline' : 'signedOut', 'getTokens failed', {
				cause,
			});
		}
	},
	invalidateAccessToken: (accessToken) => GoogleSignin.clearCachedAccessToken(accessToken),
};

async function chooseGoogleAccount(): Promise<boolean> {
	if (!(await isInternetReachable()))
		throw new BackupError('offline', 'Google sign-in requires a connection');
	try {
		await GoogleSignin.hasPlayServices();
		// While an account is signed in, `signIn` returns it without showing the account list.
		if (GoogleSignin.hasPreviousSignIn()) await GoogleSignin.signOut();
		return (await GoogleSignin.signIn()).type === 'success';
	} catch (cause) {
		throw new BackupError('signedOut', 'Google sign-in failed', { cause });
	}
}

/** Importing this module throws on iOS, where Google Sign-In is not linked. */
export function createGoogleDriveStorage(): CloudStorage {
	GoogleSignin.configure({ scopes: [APP_DATA_SCOPE] });
	return {
		serviceName: 'Google Drive',
		store: createDriveBackupStore(
			createDriveClient(sendNativeRequest, googleTokenSource),
			API_ORIGIN,
		),
		accountPicker: {
			hasAccount: GoogleSignin.hasPreviousSignIn,
			chooseAccount: chooseGoogleAccount,
		},
	};
}
