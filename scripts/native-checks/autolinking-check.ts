import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

type NativePlatform = 'ios' | 'android';

interface ExpoModule {
	readonly packageName: string;
	readonly modules?: readonly { class: string }[];
	readonly appDelegateSubscribers?: readonly string[];
	readonly projects?: readonly { sourceDir: string; modules: { classifier: string }[] }[];
}

interface ReactNativeLibrary {
	readonly name: string;
	readonly platforms: { android?: { sourceDir: string } };
}

export interface LinkedLibrary {
	readonly name: string;
	readonly androidDirectories: readonly string[];
	/** The classes that Expo's generated code refers to. Kotlin names include their package. */
	readonly classNames: readonly string[];
}

function runAutolinking<Output>(command: string, platform: string): Output {
	const commandArguments = [
		'node_modules/expo/bin/autolinking',
		command,
		'--json',
		'-p',
		platform,
	];
	return JSON.parse(execFileSync(process.execPath, commandArguments, { encoding: 'utf8' }));
}

/** Runs the two commands through which CocoaPods and Gradle find native code. */
export function listLinkedLibraries(platform: NativePlatform): LinkedLibrary[] {
	const { modules } = runAutolinking<{ modules: ExpoModule[] }>(
		'resolve',
		platform === 'ios' ? 'apple' : platform,
	);
	const { dependencies } = runAutolinking<{ dependencies: Record<string, ReactNativeLibrary> }>(
		'react-native-config',
		platform,
	);
	return [
		...modules.map(({ packageName, projects = [], ...appleConfig }) => ({
			name: packageName,
			androidDirectories: projects.map(({ sourceDir }) => sourceDir),
			classNames: [
				...projects.flatMap((project) =>
					project.modules.map(({ classifier }) => classifier),
				),
				...(appleConfig.modules ?? []).map((appleModule) => appleModule.class),
				...(appleConfig.appDelegateSubscribers ?? []),
			],
		})),
		...Object.values(dependencies).map(({ name, platforms }) => ({
			name,
			androidDirectories: platforms.android ? [platforms.android.sourceDir] : [],
			classNames: [],
		})),
	];
}

function listDeclaredClasses(directory: string): string[] {
	return readdirSync(directory, { recursive: true, encoding: 'utf8' })
		.filter((relativePath) => /\.(kt|swift)$/.test(relativePath))
		.flatMap((relativePath) => {
			const source = readFileSync(join(directory, relativePath), 'utf8');
			const packageName = /^package (\S+)/m.exec(source)?.[1];
			return [...source.matchAll(/\bclass (\w+)/g)].map(([, className]) =>
				[packageName, className].filter(Boolean).join('.'),
			);
		});
}

/** `expectedLinkStates` maps the name of a library to whether `platform` must link it. */
export function checkAutolinking(
	platform: NativePlatform,
	libraries: readonly LinkedLibrary[],
	expectedLinkStates: Record<string, boolean>,
): void {
	const actualLinkStates = Object.keys(expectedLinkStates).map((libraryName) => [
		libraryName,
		libraries.some(({ name }) => name === libraryName),
	]);
	assert.deepEqual(Object.fromEntries(actualLinkStates), expectedLinkStates);

	for (const moduleName of readdirSync('modules')) {
		const directory = join('modules', moduleName, platform);
		if (!existsSync(directory)) continue;
		const classNames = libraries.find(({ name }) => name === moduleName)?.classNames ?? [];
		assert.ok(classNames.length > 0, `${directory} is not autolinked`);
		const declaredClasses = listDeclaredClasses(directory);
		for (const className of classNames)
			assert.ok(declaredClasses.includes(className), `${directory} lacks class ${className}`);
	}
}
