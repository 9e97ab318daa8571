/**
 * Keeps the router from following a link itself: it would not wait for the unlock, would expose
 * every route, and decodes a query twice. `NavigationIntentHandler` receives the link instead.
 */
export function redirectSystemPath({ initial }: { readonly initial: boolean }): string | null {
	return initial ? '/' : null;
}
