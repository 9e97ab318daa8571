import type { PhotoPicker, PickedPhoto } from '@/platform/photo-picker';

import { createPersistedStore } from '../browser/persisted-store';

/** The flag only changes what a selection reports. The files are passed on unmodified. */
export const photoPickerStore = createPersistedStore('photoPicker', { isLocationRedacted: false });

function chooseFiles(): Promise<File[]> {
	const input = Object.assign(document.createElement('input'), {
		type: 'file',
		accept: 'image/*,.heic,.heif,.dng',
		multiple: true,
		hidden: true,
	});
	return new Promise((resolve) => {
		input.onchange = input.oncancel = () => {
			input.remove();
			resolve([...(input.files ?? [])]);
		};
		document.body.append(input);
		input.click();
	});
}

function createPickedPhoto(file: File): PickedPhoto {
	const uri = URL.createObjectURL(file);
	return {
		uri,
		fileName: file.name,
		byteLength: file.size,
		readPrefix: async (length) => new Uint8Array(await file.slice(0, length).arrayBuffer()),
		release: async () => URL.revokeObjectURL(uri),
	};
}

/** Like Android's document picker, a file input has no selection limit. */
export const fileInputPicker: PhotoPicker = {
	pickPhotos: async () => ({
		photos: (await chooseFiles()).map(createPickedPhoto),
		...photoPickerStore.getState(),
	}),
};
