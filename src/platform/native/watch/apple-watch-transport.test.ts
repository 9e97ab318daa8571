import { EventEmitter } from 'node:events';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createAppleWatchTransport } from './apple-watch-transport';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createTestTransport() {
	const watchEvents = new EventEmitter();
	const session = { isActivated: false, context: null as object | null };
	const updateApplicationContext = vi.fn((context: object) => {
		if (session.isActivated) session.context = context;
		else setTimeout(() => watchEvents.emit('application-context-error', { context }));
	});
	const transport = createAppleWatchTransport({ updateApplicationContext, watchEvents } as never);
	return { transport, session, watchEvents, updateApplicationContext };
}

it('delivers only the latest payload after the session is activated', async () => {
	const { transport, session, updateApplicationContext } = createTestTransport();
	await transport.sendPayload('outdated');
	await transport.sendPayload('latest');

	session.isActivated = true;
	vi.runAllTimers();

	expect(session.context).toEqual({ payload: 'latest' });
	expect(updateApplicationContext).toHaveBeenCalledTimes(3);
});

it('stops after three retries and resends when the watch app is installed', async () => {
	const { transport, session, watchEvents, updateApplicationContext } = createTestTransport();
	await transport.sendPayload('latest');
	vi.runAllTimers();
	expect(updateApplicationContext).toHaveBeenCalledTimes(4);

	session.isActivated = true;
	watchEvents.emit('installed', true);

	expect(session.context).toEqual({ payload: 'latest' });
});
