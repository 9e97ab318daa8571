import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import type { LaunchRequest } from '@/domain/navigation-intent';

import { createLaunchRequestSubscriber } from './launch-request-subscriber';

const nativeState = vi.hoisted(() => {
	const listeners = new Map<string, () => void>();
	return {
		url: null as string | null,
		requests: [] as LaunchRequest[],
		isRelaunch: false,
		emitEvent: (eventName: string) => listeners.get(eventName)?.(),
		addListener(eventName: string, listener: () => void) {
			listeners.set(eventName, listener);
			return { remove: () => listeners.delete(eventName) };
		},
	};
});

vi.mock('expo', () => ({
	requireNativeModule: () => ({
		takeRequest: () => nativeState.requests.pop() ?? null,
		isRelaunch: () => nativeState.isRelaunch,
		addListener: nativeState.addListener,
	}),
}));
vi.mock('expo-linking', () => ({
	getLinkingURL: () => nativeState.url,
	clearInitialURL: () => (nativeState.url = null),
	addEventListener: nativeState.addListener,
}));

beforeEach(() => void Object.assign(nativeState, { url: null, requests: [], isRelaunch: false }));

function recordRequests() {
	const values: string[] = [];
	const unsubscribe = createLaunchRequestSubscriber()(({ value }) => values.push(value));
	onTestFinished(unsubscribe);
	return { values, unsubscribe };
}

it('delivers a cold-start link to the first subscriber only', () => {
	nativeState.url = 'daymark://new';
	const { values } = recordRequests();
	nativeState.emitEvent('url');
	expect(values).toEqual(['daymark://new']);
	expect(recordRequests().values).toEqual([]);
});

it('delivers each warm request once and holds one that has no subscriber', () => {
	const { values, unsubscribe } = recordRequests();
	nativeState.url = 'daymark://new';
	nativeState.emitEvent('url');
	nativeState.requests.push({ source: 'quickAction', value: 'search' });
	nativeState.emitEvent('onRequest');
	unsubscribe();
	nativeState.requests.push({ source: 'quickAction', value: 'counters' });
	nativeState.emitEvent('onRequest');
	expect(values).toEqual(['daymark://new', 'search']);
	expect(recordRequests().values).toEqual(['counters']);
});

it('discards the link that Android replays when the app is reopened', () => {
	Object.assign(nativeState, { url: 'daymark://new', isRelaunch: true });
	const { values } = recordRequests();
	nativeState.isRelaunch = false;
	nativeState.requests.push({ source: 'quickAction', value: 'search' });
	nativeState.emitEvent('onRequest');
	expect(values).toEqual(['search']);
});
