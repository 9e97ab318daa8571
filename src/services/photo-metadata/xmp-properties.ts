import { DOMParser, type Attr, type Document, type Element } from '@xmldom/xmldom';
import ExifReader, { type XmpTags } from 'exifreader';
import { strFromU8, strToU8 } from 'fflate';

import { getTagValue } from './exif-reader';
import { findFirstValid } from './value-parsers';

const NAMESPACES = {
	aux: 'http://ns.adobe.com/exif/1.0/aux/',
	exif: 'http://ns.adobe.com/exif/1.0/',
	exifEX: 'http://cipa.jp/exif/1.0/',
	photoshop: 'http://ns.adobe.com/photoshop/1.0/',
	tiff: 'http://ns.adobe.com/tiff/1.0/',
	xap: 'http://ns.adobe.com/xap/1.0/',
	xmp: 'http://ns.adobe.com/xap/1.0/',
};

/** Every other property is expected in the `exif` namespace. */
const NAMESPACES_BY_PROPERTY = new Map([
	['Lens', NAMESPACES.aux],
	['LensModel', NAMESPACES.exifEX],
	['PhotographicSensitivity', NAMESPACES.exifEX],
	['DateCreated', NAMESPACES.photoshop],
	['Make', NAMESPACES.tiff],
	['Model', NAMESPACES.tiff],
	['CreateDate', NAMESPACES.xmp],
]);

const PACKET_HEADER = '<?xpacket begin=""?>';
const RDF_START_TAG = '<rdf:RDF';
const RDF_END_TAG = '</rdf:RDF>';

/** The conventional prefix suffices, because some writers omit or misspell its declaration. */
function isForeignProperty({ localName, namespaceURI, prefix }: Attr | Element): boolean {
	const namespace = NAMESPACES_BY_PROPERTY.get(localName ?? '') ?? NAMESPACES.exif;
	return (
		namespaceURI !== namespace && NAMESPACES[prefix as keyof typeof NAMESPACES] !== namespace
	);
}

/** ExifReader keys properties by local name, so this parser removes those of other namespaces. */
const domParser = {
	parseFromString(source: string, mimeType: string): Document {
		// Recoverable errors are ignored. xmldom still throws on a fatal one.
		const parser = new DOMParser({ locator: false, onError: () => undefined });
		const xmlDocument = parser.parseFromString(source, mimeType);
		for (const description of Array.from(xmlDocument.documentElement?.children ?? [])) {
			for (const attribute of Array.from(description.attributes).filter(isForeignProperty))
				description.removeAttributeNode(attribute);
			for (const element of Array.from(description.children).filter(isForeignProperty))
				description.removeChild(element);
		}
		return xmlDocument;
	},
};

/** Drops the wrappers around each RDF element, which vary and are often not well-formed. */
function splitRdfSources(text: string): string[] {
	return text
		.split(RDF_END_TAG)
		.filter((part) => part.includes(RDF_START_TAG))
		.map((part) => part.slice(part.indexOf(RDF_START_TAG)) + RDF_END_TAG);
}

function parseRdfSource(source: string): XmpTags {
	return (
		ExifReader.load(strToU8(PACKET_HEADER + source), { expanded: true, domParser }).xmp ?? {}
	);
}

/**
 * Returns a lookup by local name. Building a DOM costs more than all other reading, so a packet is
 * parsed at most once, and only when its text contains a requested name.
 */
export function createXmpLookup(chunks: readonly Uint8Array[]): (name: string) => unknown {
	const packets = splitRdfSources(chunks.map((chunk) => strFromU8(chunk)).join('')).map(
		(source) => ({ source, tags: null as XmpTags | null }),
	);
	return (name) =>
		findFirstValid(packets, (packet) => {
			if (!new RegExp(`:${name}\\b`).test(packet.source)) return null;
			const value = getTagValue((packet.tags ??= parseRdfSource(packet.source)), name);
			return (Array.isArray(value) ? value[0]?.value : value) ?? null;
		});
}
