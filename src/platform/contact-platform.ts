import type { EventContact } from '@/domain/event';

import type { PermissionState } from './permission';

export interface ContactPicker {
	readonly getPermission: () => Promise<PermissionState>;
	/** Prompts only when the system still allows it. */
	readonly requestPermission: () => Promise<PermissionState>;
	/** Opens the system's picker. Resolves to `null` when the user cancels. */
	readonly pickContact: () => Promise<EventContact | null>;
}

export interface ContactPlatform {
	readonly contactPicker: ContactPicker;
}
