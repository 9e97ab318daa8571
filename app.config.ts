import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.DAYMARK_APPLICATION_ID ?? 'app.daymark.journal';
const googleMapsApiKey = process.env.DAYMARK_GOOGLE_MAPS_API_KEY;
const iCloudContainerId = process.env.DAYMARK_ICLOUD_CONTAINER_ID;
const isWatchEnabled = process.env.DAYMARK_WATCH !== '0';

/** Declared by the project template or by a library, for a feature that this app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
	'android.permission.ACCESS_WIFI_STATE',
	'android.permission.READ_EXTERNAL_STORAGE',
	'android.permission.READ_MEDIA_IMAGES',
	'android.permission.SYSTEM_ALERT_WINDOW',
	'android.permission.WRITE_CONTACTS',
	'android.permission.WRITE_EXTERNAL_STORAGE',
	// From Maven dependencies: WorkManager, Firebase Messaging and the install referrer.
	'android.permission.FOREGROUND_SERVICE',
	'com.google.android.c2dm.permission.RECEIVE',
	'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
	// From ShortcutBadger, a Maven dependency of expo-notifications.
	'android.permission.READ_APP_BADGE',
	'com.anddoes.launcher.permission.UPDATE_COUNT',
	'com.htc.launcher.permission.READ_SETTINGS',
	'com.htc.launcher.permission.UPDATE_SHORTCUT',
	'com.huawei.android.launcher.permission.CHANGE_BADGE',
	'com.huawei.android.launcher.permission.READ_SETTINGS',
	'com.huawei.android.launcher.permission.WRITE_SETTINGS',
	'com.majeur.launcher.permission.UPDATE_BADGE',
	'com.oppo.launcher.permission.READ_SETTINGS',
	'com.oppo.launcher.permission.WRITE_SETTINGS',
	'com.sec.android.provider.badge.permission.READ',
	'com.sec.android.provider.badge.permission.WRITE',
	'com.sonyericsson.home.permission.BROADCAST_BADGE',
	'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
	'me.everything.badger.permission.BADGE_COUNT_READ',
	'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
	name: 'Daymark',
	slug: 'daymark',
	scheme: 'daymark',
	version: '1.0.0',
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	icon: './assets/icon.png',
	ios: {
		bundleIdentifier: applicationId,
		appleTeamId: process.env.DAYMARK_APPLE_TEAM_ID,
		config: { usesNonExemptEncryption: false },
		entitlements: iCloudContainerId
			? {
					'com.apple.developer.icloud-container-identifiers': [iCloudContainerId],
					'com.apple.developer.icloud-services': ['CloudDocuments'],
					'com.apple.developer.ubiquity-container-identifiers': [iCloudContainerId],
				}
			: {},
	},
	android: {
		package: applicationId,
		// Auto Backup would copy the database to another device without its passcode.
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: './assets/adaptive-icon.png',
			monochromeImage: './assets/monochrome-icon.png',
			backgroundColor: '#18181B',
		},
		permissions: ['ACCESS_MEDIA_LOCATION', 'SCHEDULE_EXACT_ALARM'],
		blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
	},
	web: { output: 'single', favicon: './assets/icon.png' },
	plugins: [
		['expo-router', { asyncRoutes: false, sitemap: false }],
		['expo-build-properties', { ios: { enableSceneSupport: true } }],
		[
			'expo-splash-screen',
			{
				image: './assets/splash-light.png',
				imageWidth: 200,
				backgroundColor: '#F5F5F5',
				dark: { image: './assets/adaptive-icon.png', backgroundColor: '#060607' },
			},
		],
		'expo-sqlite',
		'expo-localization',
		[
			'expo-image-picker',
			{
				photosPermission:
					'Daymark adds the photos you choose to your memories, with their date and place.',
				cameraPermission: false,
				microphonePermission: false,
			},
		],
		[
			'expo-location',
			{
				locationWhenInUsePermission:
					'Daymark uses your location only when you add it to a memory.',
				locationAlwaysPermission: false,
				locationAlwaysAndWhenInUsePermission: false,
				// expo-location links Core Motion, and App Store Connect rejects a build without this text.
				motionUsagePermission: 'Daymark never reads your motion or fitness activity.',
			},
		],
		[
			'expo-contacts',
			{ contactsPermission: 'Daymark saves the names of the people you add to a memory.' },
		],
		[
			'expo-local-authentication',
			{ faceIDPermission: 'Daymark uses Face ID to unlock your journal.' },
		],
		'expo-secure-store',
		'./plugins/with-local-notifications-only',
		['expo-notifications', { icon: './assets/notification-icon.png' }],
		['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
		['./plugins/with-wear-app', { isEnabled: isWatchEnabled }],
		...(isWatchEnabled ? ['@bacons/apple-targets'] : []),
	],
	extra: {
		hasGoogleMapsKey: Boolean(googleMapsApiKey),
		iCloudContainerId,
		isGoogleDriveEnabled: process.env.DAYMARK_GOOGLE_DRIVE === '1',
	},
};

export default config;
