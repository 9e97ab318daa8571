import { expect, type Locator } from '@playwright/test';

export function getButton(scope: Locator, name: string | RegExp) {
	return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Locator, name: string | RegExp) {
	return getButton(scope, name).click();
}

export function getTextbox(scope: Locator, name: string) {
	return scope.getByRole('textbox', { name, exact: true });
}

/** Matches whole text on the topmost screen, sheet or dialog only. */
export function getVisibleText(scope: Locator, text: string | RegExp) {
	return scope
		.getByText(text, { exact: true })
		.and(scope.page().locator(':not([aria-hidden="true"] *):visible'));
}

export function getEventRows(scope: Locator) {
	return scope.getByRole('button').and(scope.page().getByTestId('event-row'));
}

export function getEventRow(scope: Locator, title: string) {
	return getEventRows(scope).filter({ hasText: title });
}

export function openTab(app: Locator, name: string) {
	return app.getByRole('tab', { name }).click();
}

/** Picks `YYYY-MM-DD` in the visible month calendar. */
export async function pickDate(scope: Locator, date: string) {
	const [year, month, day] = date.split('-').map(Number) as [number, number, number];
	const getOptions = (name: string) => scope.getByRole('group', { name }).getByRole('button');
	await pressButton(scope, /choose year and month$/);
	await getOptions('Century')
		.nth(Math.floor(year / 100) - 19)
		.click();
	if (year < 2200) {
		await getOptions('Decade')
			.nth(Math.floor(year / 10) % 10)
			.click();
		await getOptions('Year')
			.nth(year % 10)
			.click();
	}
	await getOptions('Month')
		.nth(month - 1)
		.click();
	await pressButton(scope, new RegExp(`^${day} \\w+ ${year}`));
}

export interface EventInput {
	title: string;
	date?: string;
	notes?: string;
	tags?: string[];
}

/** Opens the editor from the Timeline and fills it without saving. */
export async function fillNewEvent(app: Locator, { title, date, notes, tags }: EventInput) {
	await pressButton(app, 'New memory');
	await getTextbox(app, 'Title').fill(title);
	if (notes) await getTextbox(app, 'Notes').fill(notes);
	if (date) {
		await pressButton(app, /^Date/);
		await pickDate(app, date);
		await pressButton(app, 'Done');
	}
	if (tags) {
		await pressButton(app, /^Tags/);
		for (const tag of tags) {
			await getTextbox(app, 'Tag name').fill(tag);
			await pressButton(app, 'Add tag');
		}
		await pressButton(app, 'Done');
	}
}

/** Saves the open editor and waits for the detail and its URL, which changes later than the screen. */
export async function saveEditor(app: Locator) {
	await pressButton(app, 'Save');
	await expect(getButton(app, 'Edit')).toBeVisible();
	await expect(app.page()).toHaveURL(/\/event\//);
}

/** Starts and ends on the Timeline. */
export async function createEvent(app: Locator, input: EventInput) {
	await fillNewEvent(app, input);
	await saveEditor(app);
	await pressButton(app, 'Back');
	await expect(app.page()).toHaveURL('/');
}
