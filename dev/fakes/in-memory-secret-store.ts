import type { SecretKey, SecretStore } from '@/platform/secret-store';

export function createInMemorySecretStore(): SecretStore {
	const secrets = new Map<SecretKey, string>();
	return {
		readSecret: async (key) => secrets.get(key) ?? null,
		writeSecret: async (key, value) => void secrets.set(key, value),
		deleteSecret: async (key) => void secrets.delete(key),
	};
}
