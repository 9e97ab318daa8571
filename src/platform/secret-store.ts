export const SECRET_KEYS = ['lockState', 'installationId', 'pendingErase'] as const;

export type SecretKey = (typeof SECRET_KEYS)[number];

/** Device-only storage that no backup includes. */
export interface SecretStore {
	/** Resolves to `null` only when the key is absent; rejects when the store is unreadable. */
	readonly readSecret: (key: SecretKey) => Promise<string | null>;
	readonly writeSecret: (key: SecretKey, value: string) => Promise<void>;
	readonly deleteSecret: (key: SecretKey) => Promise<void>;
}
