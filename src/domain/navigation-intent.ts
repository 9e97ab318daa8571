/** What the system delivers when the user opens the app from outside it. */
export interface LaunchRequest {
	readonly source: 'link' | 'quickAction' | 'searchResult' | 'notification';
	/** The URL of a link, the id of a quick action, or otherwise an event id. */
	readonly value: string;
}

const QUICK_ACTION_TYPES = ['new', 'search', 'counters'] as const;

export type QuickActionType = (typeof QUICK_ACTION_TYPES)[number];

export type NavigationIntent =
	| { readonly type: 'timeline' | 'new' | 'counters' }
	| { readonly type: 'search'; readonly query: string }
	| { readonly type: 'event'; readonly eventId: string };

const TIMELINE_INTENT: NavigationIntent = { type: 'timeline' };

// `URL` is unsuitable: it reads the first segment as a host and throws on some malformed links.
const LINK_PATTERN = /^daymark:([^?#]*)(\?[^#]*)?/i;
// Excludes `.`, because the router would resolve `/event/..` to another route.
const EVENT_ID_PATTERN = /^[\w%-]+$/;
const EVENT_SHORTCUT_PREFIX = 'event:';

function createEventIntent(eventId: string): NavigationIntent {
	return EVENT_ID_PATTERN.test(eventId) ? { type: 'event', eventId } : TIMELINE_INTENT;
}

function parseLink(url: string): NavigationIntent {
	const [, path = '', queryString = ''] = LINK_PATTERN.exec(url) ?? [];
	const [firstSegment = '', ...remainingSegments] = path.split('/').filter(Boolean);
	const target = firstSegment.toLowerCase();
	if (target === 'event') return createEventIntent(remainingSegments.join('/'));
	if (remainingSegments.length > 0) return TIMELINE_INTENT;
	if (target === 'search')
		return { type: 'search', query: new URLSearchParams(queryString).get('q') ?? '' };
	return target === 'new' ? { type: 'new' } : TIMELINE_INTENT;
}

/** Pinned shortcuts keep their id across updates, so its format must not change. */
export function createEventShortcutId(eventId: string): string {
	return EVENT_SHORTCUT_PREFIX + eventId;
}

function parseQuickActionId(actionId: string): NavigationIntent {
	if (actionId.startsWith(EVENT_SHORTCUT_PREFIX))
		return createEventIntent(actionId.slice(EVENT_SHORTCUT_PREFIX.length));
	const type = QUICK_ACTION_TYPES.find((actionType) => actionType === actionId) ?? 'timeline';
	return type === 'search' ? { type, query: '' } : { type };
}

/** Never throws: a malformed `value` yields the Timeline. */
export function parseLaunchRequest({ source, value }: LaunchRequest): NavigationIntent {
	switch (source) {
		case 'link':
			return parseLink(value);
		case 'quickAction':
			return parseQuickActionId(value);
		case 'searchResult':
		case 'notification':
			return createEventIntent(value);
	}
}
