import type { SecretStore } from '@/platform/secret-store';

import { lockDeviceStore } from '../lock/lock-device-store';

const KEY_PREFIX = 'daymark-secret:';

function openStorage(): Storage {
	if (lockDeviceStore.getState().secretStore === 'unreadable')
		throw new Error('The device panel has set secretStore to unreadable');
	return localStorage;
}

export const browserSecretStore: SecretStore = {
	readSecret: async (key) => openStorage().getItem(KEY_PREFIX + key),
	writeSecret: async (key, value) => openStorage().setItem(KEY_PREFIX + key, value),
	deleteSecret: async (key) => openStorage().removeItem(KEY_PREFIX + key),
};
