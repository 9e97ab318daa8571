/** SQLite's file can be open in one tab only, and a page that failed to open it cannot retry. */
export function warnIfOpenInAnotherTab(): void {
	const signal = AbortSignal.timeout(1500);
	// The callback never settles, so this tab holds the lock until it closes.
	navigator.locks
		.request('daymark-tab', { signal }, () => new Promise(() => undefined))
		.catch(() => {
			const reloadButton = document.createElement('button');
			reloadButton.textContent = 'Reload';
			reloadButton.onclick = () => location.reload();
			const notice = document.createElement('div');
			notice.id = 'second-tab-notice';
			notice.append(
				'Daymark is open in another tab. Close that tab, then reload.',
				reloadButton,
			);
			document.body.append(notice);
		});
}
