import { chromium, type Browser } from '@playwright/test';

import type { PageLayout, PdfRenderer } from '@/platform/pdf-platform';

import { getChromiumLaunchOptions } from '../server/chromium';

const POINTS_PER_INCH = 72;

function formatInches(points: number): string {
	return `${points / POINTS_PER_INCH}in`;
}

async function printHtml(
	browser: Browser,
	html: string,
	pageLayout: PageLayout,
): Promise<Uint8Array> {
	const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
	try {
		await page.route('**', (route) => route.abort());
		await page.setContent(html);
		const margin = formatInches(pageLayout.margin);
		return await page.pdf({
			width: formatInches(pageLayout.width),
			height: formatInches(pageLayout.height),
			margin: { top: margin, right: margin, bottom: margin, left: margin },
		});
	} finally {
		await page.close();
	}
}

/**
 * Runs Chromium, with scripts and network access off, for the duration of `operation`. If this
 * process dies first, Chromium exits because its control pipe closes.
 */
export async function runWithChromiumPrinter<Result>(
	operation: (renderHtml: PdfRenderer['renderHtml']) => Promise<Result>,
): Promise<Result> {
	const browser = await chromium.launch({
		...getChromiumLaunchOptions(),
		// Playwright's handlers would keep these signals from ending this process.
		handleSIGHUP: false,
		handleSIGTERM: false,
	});
	try {
		return await operation((html, pageLayout) => printHtml(browser, html, pageLayout));
	} finally {
		await browser.close();
	}
}
