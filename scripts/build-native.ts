/** Exports the iOS and Android bundles, and fails when either contains development code. */
import { readdirSync, readFileSync } from 'node:fs';

import { runExpo } from './expo-process';
import packageManifest from '../package.json';

/** react-native-map-clustering depends on it. */
const SHARED_PACKAGE_NAME = 'supercluster';

const OUTPUT_DIRECTORY = 'dist/native';
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_PREFIXES = [
	'/dev/',
	...Object.keys(packageManifest.devDependencies)
		.filter((name) => name !== SHARED_PACKAGE_NAME)
		.map((name) => `/node_modules/${name}/`),
];

function listBundledSources(platform: string): string[] {
	const directory = `${OUTPUT_DIRECTORY}/_expo/static/js/${platform}`;
	return readdirSync(directory)
		.filter((fileName) => fileName.endsWith('.map'))
		.flatMap(
			(fileName) => JSON.parse(readFileSync(`${directory}/${fileName}`, 'utf8')).sources,
		);
}

async function main(): Promise<void> {
	const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
	// The Hermes compiler has no build for Linux on Arm.
	const bytecodeArguments =
		process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
	await runExpo(
		[
			'export',
			...platformArguments,
			...bytecodeArguments,
			'--source-maps',
			'--output-dir',
			OUTPUT_DIRECTORY,
		],
		'production',
	);

	for (const platform of PLATFORMS) {
		const sources = listBundledSources(platform);
		if (!sources.includes('/index.ts'))
			throw new Error(`The ${platform} source map lacks /index.ts`);
		const forbiddenSources = sources.filter((source) =>
			FORBIDDEN_PREFIXES.some((prefix) => source.startsWith(prefix)),
		);
		if (forbiddenSources.length > 0)
			throw new Error(
				`The ${platform} bundle contains development modules: ${forbiddenSources.join(', ')}`,
			);
		console.log(`${platform}: ${sources.length} modules, none from dev/ or a stand-in library`);
	}
}

void main();
