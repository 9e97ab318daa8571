import { requireNativeModule, type SharedRef } from 'expo';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { fitLongEdge, JPEG_QUALITY, type PixelSize } from '@/domain/photo-size';
import type { ImageResizer, ResizeTarget } from '@/platform/image-resizer';

import { prepareDestinationFile } from '../native-file-store';

type NativeImage = InstanceType<typeof SharedRef<'image'>>;

/** modules/image-flattener. expo-image-manipulator has no background colour on iOS or Android. */
interface ImageFlattenerModule {
	readonly flattenImage: (image: NativeImage) => Promise<NativeImage>;
}

/** Frees the native memory of `resource` as soon as `operation` settles. */
async function consumeResource<Resource extends { release(): void }, Result>(
	resource: Resource,
	operation: (resource: Resource) => Promise<Result>,
): Promise<Result> {
	try {
		return await operation(resource);
	} finally {
		resource.release();
	}
}

function renderImage(source: string | NativeImage, sizes: PixelSize[] = []): Promise<ImageRef> {
	return consumeResource(ImageManipulator.manipulate(source), (context) => {
		for (const size of sizes) context.resize(size);
		return context.renderAsync();
	});
}

/** Android filters bilinearly, which aliases when one step shrinks by more than half. */
function listResizeSteps(source: PixelSize, maxLongEdge: number): PixelSize[] {
	if (maxLongEdge >= Math.max(source.width, source.height)) return [];
	return [...listResizeSteps(source, maxLongEdge * 2), fitLongEdge(source, maxLongEdge)];
}

async function writeTarget(source: ImageRef, { path, maxLongEdge }: ResizeTarget): Promise<void> {
	const flattener = requireNativeModule<ImageFlattenerModule>('ImageFlattener');
	const resizedImage = await renderImage(source, listResizeSteps(source, maxLongEdge));
	const opaqueImage = await consumeResource(resizedImage, (image) =>
		flattener.flattenImage(image),
	);
	const encodableImage = await consumeResource(opaqueImage, renderImage);
	const { uri } = await consumeResource(encodableImage, (image) =>
		image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }),
	);
	await new File(uri).move(prepareDestinationFile(path), { overwrite: true });
}

export const nativeImageResizer: ImageResizer = {
	resizeImage: async (sourceUri, targets) =>
		consumeResource(await renderImage(sourceUri), async (source) => {
			for (const target of targets) await writeTarget(source, target);
			return { width: source.width, height: source.height };
		}),
};
