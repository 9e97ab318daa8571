import { getPhotoPath, getThumbnailPath } from '@/domain/photo';
import type { CorePlatform } from '@/platform/core-platform';

import { SAMPLE_PHOTO_SIZE } from './vocabulary';

const LANDSCAPE_COLOURS = [
	['#F6C8A0', '#FDF0D2', '#C9775A', '#406B7B'],
	['#2B2D5C', '#F5E8B8', '#4B4986', '#1A1A36'],
	['#BCDDF0', '#FFFFFF', '#7FA98B', '#3F6B52'],
	['#F7DDE3', '#E4572E', '#A685A8', '#4A3F63'],
	['#CDEBEA', '#FFE9A8', '#3E9FB0', '#EAD5A7'],
];

/** Sky, sun, far hills and near hills, on a 400 by 300 grid. */
function createLayerPaths(variantIndex: number): string[] {
	const offset = ((variantIndex * 37) % 70) - 20;
	return [
		'M0 0H400V300H0Z',
		`M${235 - 2 * offset} 105a36 36 0 1 0 72 0a36 36 0 1 0 -72 0`,
		`M0 190Q${110 + offset} ${110 + offset} 210 172T400 ${150 - offset}V300H0Z`,
		`M0 240Q${140 - offset} 200 250 232T400 ${235 + offset / 2}V300H0Z`,
	];
}

async function drawLandscape(
	colours: readonly string[],
	variantIndex: number,
	width: number,
): Promise<Uint8Array> {
	const canvas = new OffscreenCanvas(width, (width * 3) / 4);
	const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
	context.scale(width / 400, width / 400);
	const paths = createLayerPaths(variantIndex);
	colours.forEach((colour, layerIndex) => {
		context.fillStyle = colour;
		context.fill(new Path2D(paths[layerIndex]));
	});
	const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
	return new Uint8Array(await blob.arrayBuffer());
}

/** Draws and stores the sample photos with their thumbnails, and returns their `localUri` values. */
export function writeLandscapePhotos({ fileStore, generateUuid }: CorePlatform): Promise<string[]> {
	return Promise.all(
		LANDSCAPE_COLOURS.map(async (colours, variantIndex) => {
			const localUri = getPhotoPath(generateUuid());
			await fileStore.writeFile(
				localUri,
				await drawLandscape(colours, variantIndex, SAMPLE_PHOTO_SIZE.width),
			);
			await fileStore.writeFile(
				getThumbnailPath(localUri),
				await drawLandscape(colours, variantIndex, 320),
			);
			return localUri;
		}),
	);
}
