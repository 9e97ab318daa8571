import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { SecretStore } from '../secret-store';

// The default keychain class migrates with a device transfer, as the database does. A
// `THIS_DEVICE_ONLY` class would deliver the journal to the new phone without its passcode.
export const nativeSecretStore: SecretStore = {
	readSecret: (key) => getItemAsync(key),
	writeSecret: (key, value) => setItemAsync(key, value),
	async deleteSecret(key) {
		await deleteItemAsync(key);
		// On iOS, `deleteItemAsync` resolves even when the keychain refuses the deletion.
		if ((await getItemAsync(key)) !== null) throw new Error(`Secret ${key} was not deleted`);
	},
};
