import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, Paths } from 'expo-file-system';
import { deleteAsync } from 'expo-file-system/legacy';
import {
	launchImageLibraryAsync,
	UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { PermissionsAndroid, Platform } from 'react-native';

import type { PhotoPicker, PickedPhoto } from '@/platform/photo-picker';

/** Where the libraries write their copies, relative to the cache directory. */
const LIBRARY_CACHE_DIRECTORIES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator'];
/** Android 10 introduced both the redaction of GPS tags and `ACCESS_MEDIA_LOCATION`. */
const MEDIA_LOCATION_API_LEVEL = 29;

function createPickedPhoto(
	uri: string,
	fileName: string | null | undefined,
	isCopy: boolean,
): PickedPhoto {
	const file = new File(uri);
	return {
		uri,
		fileName: fileName ?? file.name,
		byteLength: file.size,
		async readPrefix(length) {
			const handle = file.open(FileMode.ReadOnly);
			try {
				return handle.readBytes(length);
			} finally {
				handle.close();
			}
		},
		async release() {
			if (isCopy) await deleteAsync(uri, { idempotent: true });
		},
	};
}

async function pickFromLibrary(maxCount: number): Promise<PickedPhoto[]> {
	const { assets } = await launchImageLibraryAsync({
		mediaTypes: 'images',
		allowsMultipleSelection: true,
		orderedSelection: true,
		selectionLimit: maxCount,
		exif: true,
		// Together, these three options copy the original instead of encoding it again.
		quality: 1,
		allowsEditing: false,
		preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
	});
	return (assets ?? []).map(({ uri, fileName, type, exif, width, height }) => ({
		// For an unknown media type, Android returns the URI of the user's own file.
		...createPickedPhoto(uri, fileName, Boolean(type)),
		pickerExif: exif,
		pickerSize: { width, height },
	}));
}

/** Android's photo picker removes GPS tags even with the permission; its document picker does not. */
async function pickFromDocuments(): Promise<PickedPhoto[]> {
	const { assets } = await getDocumentAsync({
		type: 'image/*',
		multiple: true,
		copyToCacheDirectory: true,
	});
	return (assets ?? []).map(({ uri, name }) => createPickedPhoto(uri, name, true));
}

async function requestMediaLocationAccess(): Promise<boolean> {
	if (Number(Platform.Version) < MEDIA_LOCATION_API_LEVEL) return true;
	const status = await PermissionsAndroid.request(
		PermissionsAndroid.PERMISSIONS.ACCESS_MEDIA_LOCATION,
	);
	return status === PermissionsAndroid.RESULTS.GRANTED;
}

export function createNativePhotoPicker(): PhotoPicker {
	// Deletes the copies of an import that was interrupted by the end of the previous process.
	const cacheCleanup = Promise.allSettled(
		LIBRARY_CACHE_DIRECTORIES.map(async (directory) =>
			deleteAsync(Paths.join(Paths.cache, directory), { idempotent: true }),
		),
	);
	return {
		async pickPhotos(maxCount) {
			await cacheCleanup;
			const isAndroid = Platform.OS === 'android';
			return isAndroid && (await requestMediaLocationAccess())
				? { photos: await pickFromDocuments(), isLocationRedacted: false }
				: { photos: await pickFromLibrary(maxCount), isLocationRedacted: isAndroid };
		},
	};
}
