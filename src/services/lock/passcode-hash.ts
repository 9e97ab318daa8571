import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { LockState } from './lock-state';

export const MIN_PASSCODE_DIGITS = 4;
export const MAX_PASSCODE_DIGITS = 6;

const PASSCODE_PATTERN = new RegExp(`^\\d{${MIN_PASSCODE_DIGITS},${MAX_PASSCODE_DIGITS}}$`);
const SALT_BYTE_COUNT = 16;
/** Bounded by Hermes, which interprets every iteration on the JavaScript thread at each unlock. */
const ITERATION_COUNT = 2000;

type PasscodeHash = LockState['passcode'];

async function deriveHashHex(
	passcode: string,
	{ saltHex, iterationCount }: Pick<PasscodeHash, 'saltHex' | 'iterationCount'>,
): Promise<string> {
	return bytesToHex(
		await pbkdf2Async(sha256, passcode, hexToBytes(saltHex), { c: iterationCount, dkLen: 32 }),
	);
}

export async function hashPasscode(
	passcode: string,
	generateRandomBytes: (byteCount: number) => Uint8Array,
): Promise<PasscodeHash> {
	if (!PASSCODE_PATTERN.test(passcode))
		throw new RangeError(`passcode must match ${PASSCODE_PATTERN}`);
	const parameters = {
		saltHex: bytesToHex(generateRandomBytes(SALT_BYTE_COUNT)),
		iterationCount: ITERATION_COUNT,
	};
	const hashHex = await deriveHashHex(passcode, parameters);
	return { ...parameters, hashHex, digitCount: passcode.length };
}

export async function isMatchingPasscode(passcode: string, stored: PasscodeHash): Promise<boolean> {
	return (await deriveHashHex(passcode, stored)) === stored.hashHex;
}
