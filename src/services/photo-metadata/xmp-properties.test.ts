import { expect, it } from 'vitest';

import { createXmpLookup } from './xmp-properties';

function createPacket(attributes: string, content = '') {
	return `<x:xapmeta><rdf:RDF><rdf:Description ${attributes}>${content}</rdf:Description></rdf:RDF></x:xapmeta>\0`;
}

it.each([
	['an attribute', createPacket('tiff:Make="A &amp; B"'), 'A & B'],
	['an element', createPacket('', '<tiff:Make>Canon</tiff:Make>'), 'Canon'],
	[
		'another prefix',
		createPacket('xmlns:t="http://ns.adobe.com/tiff/1.0/" t:Make="Canon"'),
		'Canon',
	],
	['another namespace', createPacket('tiff:Make="Canon" car:Make="Volvo"'), 'Canon'],
	[
		'a nested document',
		createPacket('', '<xmpMM:Pantry><rdf:Description tiff:Make="Sony"/></xmpMM:Pantry>'),
		null,
	],
	[
		'a packet after a malformed one',
		createPacket('tiff:Make="Sony"', '<open>') + createPacket('tiff:Make="Canon"'),
		'Canon',
	],
])('resolves tiff:Make with %s', (_, rawXmp, expected) => {
	expect(createXmpLookup([Buffer.from(rawXmp)])('Make')).toBe(expected);
});
