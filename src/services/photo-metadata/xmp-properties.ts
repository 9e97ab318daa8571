import { DOMImplementation, DOMParser, type Document, type Element } from '@xmldom/xmldom';

import { findFirstValid } from './value-parsers';

const NAMESPACES = {
	rdf: 'http://www.w3.org/1999/02/22-rdf-syntax-ns#',
	aux: 'http://ns.adobe.com/exif/1.0/aux/',
	exif: 'http://ns.adobe.com/exif/1.0/',
	exifEX: 'http://cipa.jp/exif/1.0/',
	photoshop: 'http://ns.adobe.com/photoshop/1.0/',
	tiff: 'http://ns.adobe.com/tiff/1.0/',
	xap: 'http://ns.adobe.com/xap/1.0/',
	xmp: 'http://ns.adobe.com/xap/1.0/',
};
const RDF_START_TAG = '<rdf:RDF';
const RDF_END_TAG = '</rdf:RDF>';
const PREFIX_PATTERN = /[<\s](?!xml)([\w.-]+):\w/g;

export type XmpLookup = (prefix: keyof typeof NAMESPACES, localName: string) => string | null;

/**
 * ExifReader's `domParser`. It defers parsing to `createXmpLookup`, because ExifReader discards
 * namespaces and would build a DOM for every packet, which costs more than all other reading.
 */
export const deferringDomParser = {
	parseFromString: (): Document => new DOMImplementation().createDocument(null, ''),
};

/** `rawXmp` can hold a standard packet followed by an extended one. */
function splitRdfSources(rawXmp: string): string[] {
	return rawXmp
		.split(RDF_END_TAG)
		.filter((text) => text.includes(RDF_START_TAG))
		.map((text) => text.slice(text.indexOf(RDF_START_TAG)) + RDF_END_TAG);
}

/** Returns the top-level descriptions only: nested ones describe other documents. */
function parseDescriptions(rdfSource: string): Element[] {
	// Some writers use a prefix without declaring it, which is otherwise a fatal error.
	const usedPrefixes = Array.from(rdfSource.matchAll(PREFIX_PATTERN), ([, prefix]) => prefix);
	const xmlns = {
		...Object.fromEntries(usedPrefixes.map((prefix) => [prefix, `urn:undeclared:${prefix}`])),
		...NAMESPACES,
	};
	try {
		const parser = new DOMParser({ xmlns, locator: false, onError: () => undefined });
		return Array.from(
			parser.parseFromString(rdfSource, 'text/xml').documentElement?.children ?? [],
		);
	} catch {
		// A packet that is not well-formed contributes no properties.
		return [];
	}
}

function readProperty(description: Element, namespace: string, localName: string): string | null {
	const element = Array.from(description.children).find(
		(child) => child.namespaceURI === namespace && child.localName === localName,
	);
	const firstListItem = element?.getElementsByTagNameNS(NAMESPACES.rdf, 'li').item(0);
	return (
		(firstListItem ?? element)?.textContent ?? description.getAttributeNS(namespace, localName)
	);
}

/** A packet is parsed at most once, and only when its text contains a requested name. */
export function createXmpLookup(rawXmp: string): XmpLookup {
	const packets = splitRdfSources(rawXmp).map((source) => ({
		source,
		descriptions: null as Element[] | null,
	}));
	return (prefix, localName) =>
		findFirstValid(packets, (packet) => {
			if (!packet.source.includes(`:${localName}`)) return null;
			packet.descriptions ??= parseDescriptions(packet.source);
			return findFirstValid(packet.descriptions, (description) =>
				readProperty(description, NAMESPACES[prefix], localName),
			);
		});
}
