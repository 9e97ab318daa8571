import { router } from 'expo-router';

import type { DraftPresets } from '@/services/drafts/draft-service';

export function navigateBack(): void {
	if (router.canGoBack()) router.back();
	else router.replace('/');
}

/** Closes every screen above the tabs and selects the Timeline. */
export function returnToTimeline(): void {
	if (router.canDismiss()) router.dismissAll();
	router.navigate('/');
}

// `navigate`, unlike `push`, opens one screen after a double tap.

export function openEventDetail(eventId: string): void {
	router.navigate({ pathname: '/event/[eventId]', params: { eventId } });
}

export function openEventEditor(eventId: string): void {
	router.navigate({ pathname: '/edit/[eventId]', params: { eventId } });
}

export function openNewEventEditor(presets: DraftPresets = {}): void {
	router.navigate({ pathname: '/new', params: { ...presets } });
}
