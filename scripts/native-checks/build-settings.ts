/** The environment variables that app.config.ts reads. An empty string is an unset option. */
export interface BuildSettings {
	readonly DAYMARK_APPLICATION_ID: string;
	readonly DAYMARK_APPLE_TEAM_ID: string;
	readonly DAYMARK_GOOGLE_MAPS_API_KEY: string;
	readonly DAYMARK_ICLOUD_CONTAINER_ID: string;
	readonly DAYMARK_WATCH: '' | '0';
}

export const SETTINGS_BY_VARIANT: Record<string, BuildSettings> = {
	'with the watch apps, iCloud and a maps key': {
		DAYMARK_APPLICATION_ID: 'com.example.complete',
		DAYMARK_APPLE_TEAM_ID: 'EXAMPLE123',
		DAYMARK_GOOGLE_MAPS_API_KEY: 'example-maps-key',
		DAYMARK_ICLOUD_CONTAINER_ID: 'iCloud.com.example.complete',
		DAYMARK_WATCH: '',
	},
	'without the watch apps, iCloud or a maps key': {
		DAYMARK_APPLICATION_ID: 'com.example.minimal',
		DAYMARK_APPLE_TEAM_ID: '',
		DAYMARK_GOOGLE_MAPS_API_KEY: '',
		DAYMARK_ICLOUD_CONTAINER_ID: '',
		DAYMARK_WATCH: '0',
	},
};

export function isWatchEnabled(settings: BuildSettings): boolean {
	return settings.DAYMARK_WATCH !== '0';
}
