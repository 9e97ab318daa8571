import { createFakeLifecycle } from '../fakes/fake-lifecycle';

/** A hidden tab is a backgrounded app. */
export const browserLifecycle = createFakeLifecycle();

document.addEventListener('visibilitychange', () =>
	browserLifecycle.setState(document.hidden ? 'background' : 'active'),
);
