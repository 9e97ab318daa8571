import {
	deleteItemAsync,
	getItemAsync,
	setItemAsync,
	WHEN_UNLOCKED,
	WHEN_UNLOCKED_THIS_DEVICE_ONLY,
	type KeychainAccessibilityConstant,
} from 'expo-secure-store';

import type { SecretKey, SecretStore } from '../secret-store';

// A device transfer copies the database. The passcode must go with it, or the journal would arrive
// unlocked; the installation id must not, or two phones would prune each other's backups.
const ACCESSIBILITY_BY_KEY: Record<SecretKey, KeychainAccessibilityConstant> = {
	lockState: WHEN_UNLOCKED,
	installationId: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const nativeSecretStore: SecretStore = {
	readSecret: (key) => getItemAsync(key),
	writeSecret: (key, value) =>
		setItemAsync(key, value, { keychainAccessible: ACCESSIBILITY_BY_KEY[key] }),
	async deleteSecret(key) {
		await deleteItemAsync(key);
		// On iOS, `deleteItemAsync` resolves even when the keychain refuses the deletion.
		if ((await getItemAsync(key)) !== null) throw new Error(`Secret ${key} was not deleted`);
	},
};
