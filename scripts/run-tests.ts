/** Runs the three test runners in turn and prints their combined totals. */
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';

import { exportWebApp } from './expo-process';

const REPORT_PATH = 'test-results/report.json';

interface TestCounts {
	readonly passedCount: number;
	readonly failedCount: number;
}

/** Vitest writes Jest's report format; Playwright writes `stats`. */
function readReport(): TestCounts {
	if (!existsSync(REPORT_PATH)) return { passedCount: 0, failedCount: 0 };
	const { numPassedTests, numFailedTests, stats } = JSON.parse(readFileSync(REPORT_PATH, 'utf8'));
	return {
		passedCount: numPassedTests ?? stats.expected + stats.flaky,
		failedCount: numFailedTests ?? stats.unexpected,
	};
}

/** A runner that exits with an error counts as at least one failure. */
function runTestCommand(command: string): TestCounts {
	rmSync(REPORT_PATH, { force: true });
	const { status } = spawnSync(command, {
		shell: true,
		stdio: 'inherit',
		env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_PATH },
	});
	const { passedCount, failedCount } = readReport();
	return { passedCount, failedCount: Math.max(failedCount, status === 0 ? 0 : 1) };
}

async function main(): Promise<void> {
	mkdirSync('test-results', { recursive: true });
	const results = [
		runTestCommand(`vitest run --reporter=default --reporter=json --outputFile=${REPORT_PATH}`),
		runTestCommand(`jest --json --outputFile=${REPORT_PATH}`),
	];
	await exportWebApp();
	results.push(runTestCommand('playwright test --reporter=list,json'));

	const sumCounts = (key: keyof TestCounts): number =>
		results.reduce((total, counts) => total + counts[key], 0);
	console.log(`\n${sumCounts('passedCount')} passed, ${sumCounts('failedCount')} failed`);
	if (sumCounts('failedCount') > 0) process.exitCode = 1;
}

void main();
