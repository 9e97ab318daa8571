export const SECRET_KEYS = ['lockState', 'installationId'] as const;

export type SecretKey = (typeof SECRET_KEYS)[number];

/** The system's secure storage, which the journal's backups never include. */
export interface SecretStore {
	/** Resolves to `null` only when the key is absent; rejects when the store is unreadable. */
	readonly readSecret: (key: SecretKey) => Promise<string | null>;
	readonly writeSecret: (key: SecretKey, value: string) => Promise<void>;
	readonly deleteSecret: (key: SecretKey) => Promise<void>;
}
