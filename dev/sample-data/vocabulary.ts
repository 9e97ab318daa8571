import type { PhotoMetadata } from '@/domain/photo';

export const SAMPLE_PHOTO_SIZE = { width: 1600, height: 1200 };

export const SAMPLE_CAMERA: Partial<PhotoMetadata> = {
	cameraMake: 'Google',
	cameraModel: 'Pixel 8',
	lensModel: 'Pixel 8 back camera 6.9mm f/1.68',
	focalLengthMm: 6.9,
	fNumber: 1.7,
	exposureSeconds: 1 / 850,
	iso: 42,
};

export const GROUP_COLOURS_BY_NAME = {
	Travel: '#3B7BB0',
	Family: '#C9566B',
	Home: '#56915C',
	Friends: '#D98E2B',
};

export const COORDINATES_BY_PLACE = {
	Bilbao: { latitude: 43.263, longitude: -2.935 },
	Kyoto: { latitude: 35.0116, longitude: 135.7681 },
	Lisbon: { latitude: 38.7223, longitude: -9.1393 },
	Brighton: { latitude: 50.8225, longitude: -0.1372 },
	'São Paulo': { latitude: -23.5505, longitude: -46.6333 },
	Łódź: { latitude: 51.7592, longitude: 19.456 },
	Tromsø: { latitude: 69.6492, longitude: 18.9553 },
	İstanbul: { latitude: 41.0082, longitude: 28.9784 },
	東京: { latitude: 35.6762, longitude: 139.6503 },
	Suva: { latitude: -18.1416, longitude: 178.4419 },
	Apia: { latitude: -13.8333, longitude: -171.7667 },
	Montréal: { latitude: 45.5019, longitude: -73.5674 },
};

export const ADJECTIVES =
	'First Last Quiet Rainy Sunny Surprise Long Early Midnight Winter Spring Lazy'.split(' ');
export const ACTIVITIES =
	'walk dinner picnic concert hike birthday swim trip visit breakfast festival wedding match ride'.split(
		' ',
	);
export const LANDMARKS =
	'harbour market station park river bridge museum beach garden square lake café'.split(' ');
export const GIVEN_NAMES = 'Sam Ana Noor Kenji Zoë Mateo Ingrid Priya Tomás Wei Amara Luca'.split(
	' ',
);
export const FAMILY_NAMES =
	'Rivera Okafor Müller Tanaka Novák Haddad Lindqvist Costa O’Neill Singh'.split(' ');
