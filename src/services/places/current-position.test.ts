import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import type { LocationSource } from '@/platform/place-platform';

import { requestCurrentPosition } from './current-position';

const POSITION = { latitude: 43.263, longitude: -2.935 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function resolveAfter<Value>(delayMs: number, value: Value) {
	return new Promise<Value>((resolve) => setTimeout(() => resolve(value), delayMs));
}

it.each<[string, Partial<LocationSource>, unknown]>([
	[
		'a position within 10 s',
		{ getCurrentPosition: () => resolveAfter(9999, POSITION) },
		POSITION,
	],
	['a slow prompt', { requestPermission: () => resolveAfter(60_000, 'granted') }, POSITION],
	['a denied permission', { requestPermission: async () => 'denied' }, 'permissionDenied'],
	[
		'a late position',
		{ getCurrentPosition: () => resolveAfter(10_001, POSITION) },
		'positionTimeout',
	],
	[
		'a late position and a recent cached one',
		{
			getCurrentPosition: () => resolveAfter(10_001, POSITION),
			getLastKnownPosition: async () => ({ latitude: 1, longitude: 2 }),
		},
		{ latitude: 1, longitude: 2 },
	],
	[
		'disabled location services',
		{ getCurrentPosition: () => Promise.reject(new Error('Location services are disabled')) },
		'positionUnavailable',
	],
])('handles %s', async (_caseName, overrides, expectedResult) => {
	const result = requestCurrentPosition({
		getPermission: async () => 'undetermined',
		requestPermission: async () => 'granted',
		getCurrentPosition: async () => POSITION,
		getLastKnownPosition: async () => null,
		...overrides,
	}).catch((error) => error.code);
	await vi.runAllTimersAsync();

	expect(await result).toEqual(expectedResult);
});
