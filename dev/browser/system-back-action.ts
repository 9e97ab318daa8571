import { router } from 'expo-router';

import { browserLifecycle } from './browser-lifecycle';

function getBackAction(): (() => void) | undefined {
	return browserLifecycle.getBackInterceptor() ?? (router.canDismiss() ? router.back : undefined);
}

/**
 * Makes Escape and the browser's Back button act as Android's back button. The router handles
 * `popstate` by resetting its state, which skips a screen's prompt, so the traversal is undone first.
 */
export function simulateSystemBackAction(): void {
	const popStateHandlers: (() => void)[] = [];

	document.addEventListener('keyup', ({ key }) => {
		if (key === 'Escape') getBackAction()?.();
	});
	window.navigation?.addEventListener(
		'navigate',
		({ userInitiated, navigationType, destination }) => {
			const isBackButton =
				userInitiated &&
				navigationType === 'traverse' &&
				destination.index + 1 === navigation.currentEntry?.index;
			const backAction = isBackButton && getBackAction();
			if (backAction) popStateHandlers.push(() => history.forward(), backAction);
		},
	);
	window.addEventListener('popstate', (event) => {
		const handlePopState = popStateHandlers.shift();
		if (!handlePopState) return;
		event.stopImmediatePropagation();
		handlePopState();
	});
}
