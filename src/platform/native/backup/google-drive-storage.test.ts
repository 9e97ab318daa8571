import { expect, it, vi } from 'vitest';

import { createGoogleDriveStorage } from './google-drive-storage';
import { isInternetReachable } from './native-network-monitor';

vi.mock('./native-http-transport', () => ({ sendNativeRequest: vi.fn() }));
vi.mock('./native-network-monitor', () => ({ isInternetReachable: vi.fn(async () => true) }));

function setUpStorage(overrides = {}) {
	const signInClient = {
		configure: vi.fn(),
		hasPlayServices: async () => true,
		hasPreviousSignIn: () => true,
		signOut: vi.fn(),
		...overrides,
	};
	return { signInClient, ...createGoogleDriveStorage(signInClient) };
}

it.each([
	['success', true],
	['cancelled', false],
])('maps the sign-in response %s to %s', async (type, expectedResult) => {
	const { accountPicker } = setUpStorage({ signIn: async () => ({ type }) });
	expect(await accountPicker.chooseAccount()).toBe(expectedResult);
});

it('keeps the current account when another cannot be chosen offline', async () => {
	const { accountPicker, signInClient } = setUpStorage();
	vi.mocked(isInternetReachable).mockResolvedValueOnce(false);
	await expect(accountPicker.chooseAccount()).rejects.toMatchObject({ code: 'offline' });
	expect(signInClient.signOut).not.toHaveBeenCalled();
});

it.each([
	['NetworkError', 'offline'],
	['BadAuthentication', 'signedOut'],
])('classifies the token failure %s as %s', async (message, code) => {
	const { store } = setUpStorage({ getTokens: () => Promise.reject(new Error(message)) });
	await expect(store.list(new AbortController().signal)).rejects.toMatchObject({ code });
});
