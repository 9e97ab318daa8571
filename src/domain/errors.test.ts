import { expect, it } from 'vitest';

import { isStorageFullError, summarizeError } from './errors';

it('detects a full disk from the innermost cause only', () => {
	expect(
		isStorageFullError(new Error('query', { cause: new Error('database or disk is full') })),
	).toBe(true);
	expect(
		isStorageFullError(new Error('params: no space left', { cause: new Error('I/O') })),
	).toBe(false);
});

it('omits every message from an error summary', () => {
	const summary = summarizeError(
		new Error('params: private\ntitle', { cause: new RangeError('private notes') }),
	);
	expect(summary).toContain('Caused by RangeError');
	expect(summary).not.toMatch(/private notes|params|title/);
});
