import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { runExpo } from './expo-process';
import { checkAndroidProject } from './native-checks/android-project-check';
import { SETTINGS_BY_VARIANT, type BuildSettings } from './native-checks/build-settings';
import { checkIosProject } from './native-checks/ios-project-check';
import { checkNativeSyntax } from './native-checks/syntax-check';

const NATIVE_SOURCE_DIRECTORIES = ['modules', 'targets'];
const PREBUILD_INPUTS = [
	...NATIVE_SOURCE_DIRECTORIES,
	'app.config.ts',
	'assets',
	'package.json',
	'plugins',
	'react-native.config.js',
];

/** Prebuilds a temporary copy, because prebuild rewrites ios/, android/, targets/ and package.json. */
async function checkGeneratedProjects(settings: BuildSettings): Promise<void> {
	const projectDirectory = process.cwd();
	const copyDirectory = await mkdtemp(join(tmpdir(), 'daymark-prebuild-'));
	try {
		for (const path of PREBUILD_INPUTS)
			await cp(path, join(copyDirectory, path), { recursive: true });
		await symlink(
			join(projectDirectory, 'node_modules'),
			join(copyDirectory, 'node_modules'),
			'junction',
		);
		process.chdir(copyDirectory);
		Object.assign(process.env, settings);
		await runExpo(['prebuild', '--no-install'], 'production');
		checkIosProject(settings);
		await checkAndroidProject(settings);
	} finally {
		process.chdir(projectDirectory);
		await rm(copyDirectory, { recursive: true, force: true });
	}
}

async function main(): Promise<void> {
	console.log(`Parsed ${checkNativeSyntax(NATIVE_SOURCE_DIRECTORIES)} Swift and Kotlin files`);
	for (const [variantName, settings] of Object.entries(SETTINGS_BY_VARIANT)) {
		await checkGeneratedProjects(settings);
		console.log(`Checked the iOS and Android projects ${variantName}`);
	}
}

void main();
