import { getDocumentAsync } from 'expo-document-picker';
import { deleteAsync } from 'expo-file-system/legacy';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';
import { beforeEach, expect, it, vi } from 'vitest';

import { createNativePhotoPicker } from './native-photo-picker';

vi.mock('expo-document-picker', () => ({ getDocumentAsync: vi.fn() }));
vi.mock('expo-file-system', () => ({
	File: class {
		size = 1;
	},
	Paths: { cache: 'file:///cache', join: (...segments: string[]) => segments.join('/') },
}));
vi.mock('expo-file-system/legacy', () => ({ deleteAsync: vi.fn() }));
vi.mock('expo-image-picker', () => ({
	launchImageLibraryAsync: vi.fn(),
	UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));
vi.mock('react-native', () => ({
	Platform: {},
	PermissionsAndroid: { request: vi.fn(), PERMISSIONS: {}, RESULTS: { GRANTED: 'granted' } },
}));

const libraryAsset = {
	uri: 'file:///cache/ImagePicker/1.jpg',
	fileName: 'library.jpg',
	type: 'image',
};

beforeEach(() => {
	vi.resetAllMocks();
	Object.assign(Platform, { OS: 'ios' });
	vi.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [libraryAsset] });
	vi.mocked(getDocumentAsync).mockResolvedValue({
		assets: [{ uri: 'file:///cache/DocumentPicker/1.jpg', name: 'document.jpg' }],
	});
});

it.each([
	['ios', '18.0', 'denied', 'library.jpg', false],
	['android', 28, 'denied', 'document.jpg', false],
	['android', 29, 'granted', 'document.jpg', false],
	['android', 29, 'denied', 'library.jpg', true],
	['android', 35, 'never_ask_again', 'library.jpg', true],
])(
	'on %s %s with the permission %s, picks %s',
	async (OS, Version, status, fileName, isLocationRedacted) => {
		Object.assign(Platform, { OS, Version });
		vi.mocked(PermissionsAndroid.request).mockResolvedValue(status);
		expect(await createNativePhotoPicker().pickPhotos(30)).toMatchObject({
			photos: [{ fileName }],
			isLocationRedacted,
		});
	},
);

it('requests unmodified originals, and returns no photos on cancellation', async () => {
	vi.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });
	expect((await createNativePhotoPicker().pickPhotos(7)).photos).toEqual([]);
	expect(vi.mocked(launchImageLibraryAsync).mock.lastCall).toMatchObject([
		{
			selectionLimit: 7,
			exif: true,
			quality: 1,
			allowsEditing: false,
			preferredAssetRepresentationMode: 'current',
		},
	]);
});

it("deletes stale and released copies, but never the user's own file", async () => {
	vi.mocked(launchImageLibraryAsync).mockResolvedValue({
		assets: [libraryAsset, { uri: 'content://media/2', type: null }],
	});
	for (const photo of (await createNativePhotoPicker().pickPhotos(30)).photos)
		await photo.release();
	expect(vi.mocked(deleteAsync).mock.calls.map(([uri]) => uri)).toEqual([
		'file:///cache/ImagePicker',
		'file:///cache/DocumentPicker',
		'file:///cache/ImageManipulator',
		'file:///cache/ImagePicker/1.jpg',
	]);
});
