import './simulated-prompt.css';

import { browserLifecycle } from '../browser/browser-lifecycle';

const PROMPT_DURATION_MS = 800;

/** Shows a system prompt that answers itself. As on iOS, the app is inactive meanwhile. */
export async function showSimulatedPrompt(text: string): Promise<void> {
	const element = document.createElement('output');
	element.id = 'system-prompt';
	element.textContent = text;
	document.getElementById('root')?.append(element);
	browserLifecycle.setState('inactive');
	await new Promise((resolve) => setTimeout(resolve, PROMPT_DURATION_MS));
	element.remove();
	if (browserLifecycle.getState() === 'inactive') browserLifecycle.setState('active');
}
