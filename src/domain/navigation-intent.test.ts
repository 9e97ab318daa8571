import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createEventShortcutId, parseLaunchRequest } from './navigation-intent';

const EVENT_ID = '0b5a3f0e-6f0c-4d55-9a57-3c1f4f6f2d11';
const parseLink = (value: string) => parseLaunchRequest({ source: 'link', value });

describe('links', () => {
	it.each([
		'daymark://new',
		'daymark://new/',
		'daymark:///new',
		'Daymark://New',
		'daymark://new?title=ignored&eventId=ignored#ignored',
	])('parses %s as a new event', (url) => {
		expect(parseLink(url)).toEqual({ type: 'new' });
	});

	it.each([
		[`daymark://event/${EVENT_ID}`, EVENT_ID],
		[`daymark://event/${EVENT_ID}/?source=notes`, EVENT_ID],
		['daymark://event/unknown', 'unknown'],
		['daymark://event/%E0%A4%A', '%E0%A4%A'],
	])('parses %s as an event', (url, eventId) => {
		expect(parseLink(url)).toEqual({ type: 'event', eventId });
	});

	it.each([
		['', ''],
		['?q=', ''],
		['/?q=beach', 'beach'],
		['?q=Tom%20%26%20Jerry', 'Tom & Jerry'],
		['?q=C%2B%2B', 'C++'],
		['?q=beach+day', 'beach day'],
		['?q=%231', '#1'],
		['?q=100%25', '100%'],
		['?q=100%', '100%'],
		['?q=%2541', '%41'],
		['?q=%E6%9D%B1%E4%BA%AC', '東京'],
		['?q=القاهرة', 'القاهرة'],
		['?q=a/b?c=d', 'a/b?c=d'],
		['?from=notes&q=first&q=second#fragment', 'first'],
	])('parses daymark://search%s as the query "%s"', (suffix, query) => {
		expect(parseLink(`daymark://search${suffix}`)).toEqual({ type: 'search', query });
	});

	it('decodes any percent-encoded query exactly once', () => {
		fc.assert(
			fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
				const url = `daymark://search?q=${encodeURIComponent(query)}`;
				expect(parseLink(url)).toEqual({ type: 'search', query });
			}),
			{ seed: 1 },
		);
	});

	it.each([
		'',
		'daymark://',
		'daymark://event',
		'daymark://event/',
		'daymark://event/..',
		`daymark://event/${EVENT_ID}/delete`,
		`daymark://edit/${EVENT_ID}`,
		'daymark://new/extra',
		'daymark://settings',
		'daymark://[%',
		'https://example.com/new',
	])('parses "%s" as the Timeline', (url) => {
		expect(parseLink(url)).toEqual({ type: 'timeline' });
	});
});

it.each([
	['new', { type: 'new' }],
	['search', { type: 'search', query: '' }],
	['counters', { type: 'counters' }],
	[`event:${EVENT_ID}`, { type: 'event', eventId: EVENT_ID }],
	[createEventShortcutId('abc'), { type: 'event', eventId: 'abc' }],
	['event:', { type: 'timeline' }],
	['removed-action', { type: 'timeline' }],
])('parses the quick action id %s', (value, expectedIntent) => {
	expect(parseLaunchRequest({ source: 'quickAction', value })).toEqual(expectedIntent);
});

it.each(['searchResult', 'notification'] as const)('parses a %s as its event', (source) => {
	expect(parseLaunchRequest({ source, value: EVENT_ID })).toEqual({
		type: 'event',
		eventId: EVENT_ID,
	});
});
