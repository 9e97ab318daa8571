import { pbkdf2Sync, randomBytes } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { hashPasscode, isMatchingPasscode } from './passcode-hash';

describe('hashPasscode', () => {
	it('uses a new salt for each hash', async () => {
		const first = await hashPasscode('0012', randomBytes);
		const second = await hashPasscode('0012', randomBytes);
		expect(first.saltHex).toHaveLength(32);
		expect(first.hashHex).not.toBe(second.hashHex);
	});

	it.each(['', '123', '1234567', '12a4', '1234\n', '١٢٣٤'])('rejects %j', async (passcode) => {
		await expect(hashPasscode(passcode, randomBytes)).rejects.toThrow(RangeError);
	});
});

describe('isMatchingPasscode', () => {
	it('computes PBKDF2-HMAC-SHA256 with the stored iteration count', async () => {
		const salt = randomBytes(16);
		const stored = {
			hashHex: pbkdf2Sync('001234', salt, 7, 32, 'sha256').toString('hex'),
			saltHex: salt.toString('hex'),
			iterationCount: 7,
			digitCount: 6,
		};
		expect(await isMatchingPasscode('001234', stored)).toBe(true);
		expect(await isMatchingPasscode('1234', stored)).toBe(false);
	});
});
