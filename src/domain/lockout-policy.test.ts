import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculateRemainingCooldownMs } from './lockout-policy';

describe('calculateRemainingCooldownMs', () => {
	it.each([
		[0, 0],
		[4, 0],
		[5, 30_000],
		[6, 60_000],
		[7, 120_000],
		[8, 240_000],
		[9, 480_000],
		[10, 900_000],
		[5000, 900_000],
	])('after %i failures returns %i', (failedAttemptCount, expectedMs) => {
		const history = { failedAttemptCount, lastFailureUptimeMs: 1000 };
		expect(calculateRemainingCooldownMs(history, 1000)).toBe(expectedMs);
	});

	it('stays within 15 minutes for any pair of clock readings', () => {
		fc.assert(
			fc.property(
				fc.record({ failedAttemptCount: fc.nat(2000), lastFailureUptimeMs: fc.nat() }),
				fc.nat(),
				(history, uptimeMs) => {
					const remainingMs = calculateRemainingCooldownMs(history, uptimeMs);
					expect(remainingMs).toBeGreaterThanOrEqual(0);
					expect(remainingMs).toBeLessThanOrEqual(900_000);
				},
			),
			{ seed: 1 },
		);
	});
});
