import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import type { Readable } from 'node:stream';

type EntryPoint = 'dev' | 'production';

const OFFLINE_ENVIRONMENT = {
	BROWSER: 'none',
	EXPO_NO_TELEMETRY: '1',
	EXPO_NO_TYPESCRIPT_SETUP: '1',
	EXPO_OFFLINE: '1',
	// Prevents a download of React Native DevTools.
	EXPO_UNSTABLE_HEADLESS: '1',
};

/** The `dev-entry` condition selects dev/index.ts through `imports` in package.json. */
export function spawnExpo(
	expoArguments: readonly string[],
	entryPoint: EntryPoint,
): ChildProcessByStdio<null, Readable, null> {
	const nodeArguments = entryPoint === 'dev' ? ['--conditions=dev-entry'] : [];
	// The browser build has no watch apps, and their plugin warns without an Apple team id.
	const watchEnvironment = entryPoint === 'dev' ? { DAYMARK_WATCH: '0' } : {};
	return spawn(
		process.execPath,
		[...nodeArguments, 'node_modules/expo/bin/cli', ...expoArguments],
		{
			env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...watchEnvironment },
			stdio: ['ignore', 'pipe', 'inherit'],
		},
	);
}

export async function runExpo(
	expoArguments: readonly string[],
	entryPoint: EntryPoint,
): Promise<void> {
	const child = spawnExpo(expoArguments, entryPoint);
	child.stdout.pipe(process.stderr);
	const [exitCode] = await once(child, 'close');
	if (exitCode !== 0)
		throw new Error(`expo ${expoArguments.join(' ')} exited with code ${exitCode}`);
}

export function exportWebApp(): Promise<void> {
	return runExpo(['export', '--platform', 'web', '--output-dir', 'dist/web'], 'dev');
}
