import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { crc32 } from 'node:zlib';

import sharp, { type Sharp } from 'sharp';

import type { PhotoSource } from '../../src/platform/photo-picker';

/** `relativePath` is `cases/...` or `formats/...`. */
export function getFixturePath(relativePath: string): string {
	return join(__dirname, 'fixtures', relativePath);
}

export function readFixture(relativePath: string): Buffer {
	return readFileSync(getFixturePath(relativePath));
}

/** Each file is named after the standard that holds its metadata: exif, xmp or iptc. */
export const FORMAT_FIXTURES = readdirSync(getFixturePath('formats')).map(
	(fileName) => `formats/${fileName}`,
);

/** The content of every exif and xmp format fixture. The iptc ones have its date and offset. */
export const FORMAT_FIXTURE_METADATA = {
	takenAt: '2022-08-14T18:42:10',
	takenAtOffsetMinutes: 570,
	gpsLat: -34.9285,
	gpsLng: 138.6007,
	cameraMake: 'NIKON CORPORATION',
	cameraModel: 'NIKON D850',
	lensModel: 'Voigtländer 58mm f/1.4',
	focalLengthMm: 58,
	fNumber: 2.8,
	exposureSeconds: 0.004,
	iso: 400,
};

export function createMemorySource(bytes: Uint8Array): PhotoSource {
	return {
		byteLength: bytes.length,
		readPrefix: async (length) => new Uint8Array(bytes.subarray(0, length)),
	};
}

/** A blue image without metadata, whose top left quadrant is red. */
export function createQuadrantImage(width = 64, height = 48): Sharp {
	const shapes =
		'<rect width="100%" height="100%" fill="blue"/><rect width="50%" height="50%" fill="red"/>';
	return sharp(Buffer.from(`<svg width="${width}" height="${height}">${shapes}</svg>`));
}

function encodeUint32(value: number): Buffer {
	const bytes = Buffer.alloc(4);
	bytes.writeUInt32BE(value);
	return bytes;
}

/** Inserts a chunk after the image data. `header` starts with the chunk type. */
export function appendPngChunk(png: Buffer, header: string, data: Uint8Array): Buffer {
	const body = Buffer.concat([Buffer.from(header, 'latin1'), data]);
	const endChunkOffset = png.lastIndexOf('IEND') - 4;
	return Buffer.concat([
		png.subarray(0, endChunkOffset),
		encodeUint32(body.length - 4),
		body,
		encodeUint32(crc32(body)),
		png.subarray(endChunkOffset),
	]);
}

/** Returns a PNG whose header declares the given size, although its data is much smaller. */
export function createOversizedPng(width: number, height: number): Buffer {
	const png = readFixture('formats/exif.png');
	png.set([...encodeUint32(width), ...encodeUint32(height)], png.indexOf('IHDR') + 4);
	return png;
}
