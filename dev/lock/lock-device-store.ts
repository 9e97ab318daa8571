import { createPersistedStore } from '../browser/persisted-store';

export const BIOMETRIC_MODES = ['absent', 'unenrolled', 'succeed', 'fail'] as const;
export const SCREEN_LOCK_MODES = ['absent', 'succeed', 'fail'] as const;
export const SECRET_STORE_MODES = ['readable', 'unreadable'] as const;

export const lockDeviceStore = createPersistedStore('lock', {
	biometrics: 'succeed' as (typeof BIOMETRIC_MODES)[number],
	screenLock: 'succeed' as (typeof SCREEN_LOCK_MODES)[number],
	secretStore: 'readable' as (typeof SECRET_STORE_MODES)[number],
	/** Subtracted from the browser's clock, so that a simulated reboot resets the uptime. */
	bootTimeMs: 0,
});
