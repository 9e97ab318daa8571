import assert from 'node:assert/strict';

import { IOSConfig, type InfoPlist } from 'expo/config-plugins';
import { readFileSync as readPlistFile } from 'simple-plist';

import { checkAutolinking, listLinkedLibraries } from './autolinking-check';
import { isWatchEnabled, type BuildSettings } from './build-settings';

const EXPECTED_USAGE_KEYS = [
	'NSContactsUsageDescription',
	'NSFaceIDUsageDescription',
	'NSLocationWhenInUseUsageDescription',
	// Never requested; see `motionUsagePermission` in app.config.ts.
	'NSMotionUsageDescription',
	'NSPhotoLibraryUsageDescription',
];

function readPlist(fileName: string): InfoPlist {
	return readPlistFile<InfoPlist>(`ios/Daymark/${fileName}`);
}

function checkInfoPlist(): void {
	const info = readPlist('Info.plist');
	const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
	assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
	// The libraries' default texts start with "Allow $(PRODUCT_NAME)".
	for (const key of usageKeys) assert.match(String(info[key]), /^Daymark /);

	const schemes = info.CFBundleURLTypes?.flatMap((urlType) => urlType.CFBundleURLSchemes);
	assert.ok(schemes?.includes('daymark'), 'CFBundleURLTypes lacks the scheme daymark');
	assert.match(JSON.stringify(info.UIApplicationSceneManifest ?? null), /ExpoAppSceneDelegate/);
	assert.deepEqual(info.UIBackgroundModes ?? [], []);
	assert.ok(!info.UIFileSharingEnabled, 'UIFileSharingEnabled exposes the Documents directory');
}

function checkEntitlements({ DAYMARK_ICLOUD_CONTAINER_ID: containerId }: BuildSettings): void {
	const iCloudEntitlements = {
		'com.apple.developer.icloud-container-identifiers': [containerId],
		'com.apple.developer.icloud-services': ['CloudDocuments'],
		'com.apple.developer.ubiquity-container-identifiers': [containerId],
	};
	assert.deepEqual(readPlist('Daymark.entitlements'), containerId ? iCloudEntitlements : {});
}

function checkTargets(settings: BuildSettings): void {
	const project = IOSConfig.XcodeUtils.getPbxproj(process.cwd());
	assert.deepEqual(
		IOSConfig.Target.getNativeTargets(project)
			.map(([, { name }]) => name)
			.sort(),
		isWatchEnabled(settings) ? ['Daymark', 'DaymarkWatch'] : ['Daymark'],
	);
	if (!isWatchEnabled(settings)) return;

	const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
		targetName: 'DaymarkWatch',
	});
	const expectedBuildSettings = {
		SDKROOT: 'watchos',
		DEVELOPMENT_TEAM: settings.DAYMARK_APPLE_TEAM_ID,
		PRODUCT_BUNDLE_IDENTIFIER: `${settings.DAYMARK_APPLICATION_ID}.watch`,
		INFOPLIST_KEY_WKCompanionAppBundleIdentifier: settings.DAYMARK_APPLICATION_ID,
	};
	for (const [name, expectedValue] of Object.entries(expectedBuildSettings))
		assert.equal(IOSConfig.XcodeUtils.unquote(buildSettings[name]), expectedValue);

	const [, phoneTarget] = IOSConfig.Target.findNativeTargetByName(project, 'Daymark');
	assert.match(JSON.stringify(phoneTarget.buildPhases), /Embed Watch Content/);
}

/** Checks ios/ in the working directory. */
export function checkIosProject(settings: BuildSettings): void {
	checkInfoPlist();
	checkEntitlements(settings);
	checkTargets(settings);
	checkAutolinking('ios', listLinkedLibraries('ios'), {
		'@bacons/apple-targets': false,
		'@react-native-google-signin/google-signin': false,
		'react-native-maps': true,
		'react-native-watch-connectivity': isWatchEnabled(settings),
	});
}
