import { describe, expect, it } from 'vitest';

import { createTestLockDevice } from '@dev/testing/test-lock-device';

import { confirmDeviceOwner } from './device-owner';

describe('confirmDeviceOwner', () => {
	it.each([
		[{ hasScreenLock: false, isUserRecognized: false }, true, 0],
		[{ hasScreenLock: true, isUserRecognized: false }, false, 1],
		[{ hasScreenLock: true, isUserRecognized: true }, true, 1],
	])('with %j resolves to %s after %i prompts', async (state, expected, promptCount) => {
		const { platform, hardware } = createTestLockDevice();
		Object.assign(hardware, state);
		expect(await confirmDeviceOwner(platform, 'Erase')).toBe(expected);
		expect(platform.authenticator.authenticateUser).toHaveBeenCalledTimes(promptCount);
	});
});
