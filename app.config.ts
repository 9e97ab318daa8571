import type { ExpoConfig } from 'expo/config';

const applicationId = process.env.DAYMARK_APPLICATION_ID ?? 'app.daymark.journal';

const config: ExpoConfig = {
	name: 'Daymark',
	slug: 'daymark',
	scheme: 'daymark',
	version: '1.0.0',
	orientation: 'portrait',
	userInterfaceStyle: 'automatic',
	icon: './assets/icon.png',
	ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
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
		blockedPermissions: [
			'android.permission.READ_MEDIA_IMAGES',
			'android.permission.SYSTEM_ALERT_WINDOW',
			'android.permission.WRITE_CONTACTS',
			'android.permission.WRITE_EXTERNAL_STORAGE',
		],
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
		['expo-notifications', { icon: './assets/notification-icon.png' }],
		['react-native-maps', { androidGoogleMapsApiKey: process.env.DAYMARK_GOOGLE_MAPS_API_KEY }],
	],
	extra: {
		hasGoogleMapsKey: Boolean(process.env.DAYMARK_GOOGLE_MAPS_API_KEY),
		iCloudContainerId: process.env.DAYMARK_ICLOUD_CONTAINER_ID,
		isGoogleDriveEnabled: process.env.DAYMARK_GOOGLE_DRIVE === '1',
	},
};

export default config;
