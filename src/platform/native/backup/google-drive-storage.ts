import type { GoogleSignin } from '@react-native-google-signin/google-signin';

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

type SignInClient = typeof GoogleSignin;

function createTokenSource(signInClient: SignInClient): AccessTokenSource {
	return {
		async getAccessToken() {
			if (!signInClient.hasPreviousSignIn())
				throw new BackupError('signedOut', 'No Google account is signed in');
			try {
				return (await signInClient.getTokens()).accessToken;
			} catch (cause) {
				const isOffline =
					NETWORK_ERROR_PATTERN.test(String(cause)) || !(await isInternetReachable());
				throw new BackupError(isOffline ? 'offline' : 'signedOut', 'getTokens failed', {
					cause,
				});
			}
		},
		invalidateAccessToken: (accessToken) => signInClient.clearCachedAccessToken(accessToken),
	};
}

async function chooseGoogleAccount(signInClient: SignInClient): Promise<boolean> {
	if (!(await isInternetReachable()))
		throw new BackupError('offline', 'Google sign-in requires a connection');
	try {
		await signInClient.hasPlayServices();
		// While an account is signed in, `signIn` returns it without showing the account list.
		if (signInClient.hasPreviousSignIn()) await signInClient.signOut();
		return (await signInClient.signIn()).type === 'success';
	} catch (cause) {
		throw new BackupError('signedOut', 'Google sign-in failed', { cause });
	}
}

export function createGoogleDriveStorage(signInClient: SignInClient): CloudStorage {
	signInClient.configure({ scopes: [APP_DATA_SCOPE] });
	return {
		serviceName: 'Google Drive',
		store: createDriveBackupStore(
			createDriveClient(sendNativeRequest, createTokenSource(signInClient)),
			API_ORIGIN,
		),
		accountPicker: {
			hasAccount: signInClient.hasPreviousSignIn,
			chooseAccount: () => chooseGoogleAccount(signInClient),
		},
	};
}
