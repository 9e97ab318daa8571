import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { checkAutolinking, listLinkedLibraries, type LinkedLibrary } from './autolinking-check';
import { isWatchEnabled, type BuildSettings } from './build-settings';

const { Manifest, Scheme } = AndroidConfig;

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const PURPOSES_BY_PERMISSION = {
	ACCESS_COARSE_LOCATION: 'current location',
	ACCESS_FINE_LOCATION: 'current location',
	ACCESS_MEDIA_LOCATION: 'GPS tags of a picked photo',
	ACCESS_NETWORK_STATE: 'backup after a reconnection',
	DETECT_SCREEN_CAPTURE: 'expo-screen-capture throws at startup without it',
	INTERNET: 'Drive backup and map tiles',
	POST_NOTIFICATIONS: 'reminders',
	READ_CONTACTS: 'name of a picked contact',
	RECEIVE_BOOT_COMPLETED: 'reminders after a reboot',
	SCHEDULE_EXACT_ALARM: 'reminders',
	USE_BIOMETRIC: 'biometric unlock',
	USE_FINGERPRINT: 'biometric unlock before API 28',
	VIBRATE: 'reminders',
};

/** Merges as Gradle does, except for the manifests of Maven dependencies, which it downloads. */
async function listMergedPermissions(libraries: readonly LinkedLibrary[]): Promise<string[]> {
	const manifestPaths = [
		'android/app',
		...libraries.flatMap((library) => library.androidDirectories),
	]
		.map((directory) => join(directory, MANIFEST_PATH))
		.filter((path) => existsSync(path));
	const manifests = await Promise.all(manifestPaths.map(Manifest.readAndroidManifestAsync));
	const declarations = manifests
		.flatMap(({ manifest }) => [
			manifest['uses-permission'],
			manifest['uses-permission-sdk-23'],
		])
		.flatMap((elements) => elements?.map((element) => element.$) ?? []);
	const permissions = new Set(declarations.map((declaration) => declaration['android:name']));
	for (const declaration of declarations)
		if (declaration['tools:node'] === 'remove') permissions.delete(declaration['android:name']);
	return [...permissions].sort();
}

async function checkAppManifest(settings: BuildSettings): Promise<void> {
	const manifest = await Manifest.readAndroidManifestAsync(join('android/app', MANIFEST_PATH));
	assert.deepEqual(Scheme.getSchemesFromManifest(manifest), ['daymark']);
	assert.equal(Manifest.getMainApplicationOrThrow(manifest).$['android:allowBackup'], 'false');
	assert.equal(
		Manifest.getMainApplicationMetaDataValue(manifest, 'com.google.android.geo.API_KEY') ?? '',
		settings.DAYMARK_GOOGLE_MAPS_API_KEY,
	);
}

function checkWearModule(isEnabled: boolean): void {
	const gradleSettings = readFileSync('android/settings.gradle', 'utf8');
	assert.equal(gradleSettings.includes("include ':wear'"), isEnabled);
	assert.equal(
		/exclude = \['wear-data-layer'\].*useExpoModules/s.test(gradleSettings),
		!isEnabled,
	);
	for (const path of [
		'build.gradle',
		MANIFEST_PATH,
		'src/main/res/mipmap-xxxhdpi/ic_launcher.png',
	])
		assert.equal(
			existsSync(join('android/wear', path)),
			isEnabled,
			`Existence of android/wear/${path} must be ${isEnabled}`,
		);
}

/** Checks android/ in the working directory. */
export async function checkAndroidProject(settings: BuildSettings): Promise<void> {
	await checkAppManifest(settings);
	checkWearModule(isWatchEnabled(settings));
	const libraries = listLinkedLibraries('android');
	checkAutolinking('android', libraries, {
		'@react-native-google-signin/google-signin': true,
		'react-native-maps': true,
		'react-native-watch-connectivity': false,
	});
	assert.deepEqual(
		await listMergedPermissions(libraries),
		Object.keys(PURPOSES_BY_PERMISSION)
			.map((name) => `android.permission.${name}`)
			.sort(),
	);
}
