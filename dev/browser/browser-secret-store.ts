import type { SecretStore } from '@/platform/secret-store';

const KEY_PREFIX = 'daymark-secret:';

export const browserSecretStore: SecretStore = {
	readSecret: async (key) => localStorage.getItem(KEY_PREFIX + key),
	writeSecret: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
	deleteSecret: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
