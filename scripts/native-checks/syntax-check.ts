import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const LANGUAGES_BY_EXTENSION: Record<string, string> = { '.kt': 'kotlin', '.swift': 'swift' };

registerDynamicLanguage({ kotlin, swift });

function findErrorNodes(node: SgNode): SgNode[] {
	// The parser represents a missing token, such as a closing bracket, as an empty leaf.
	const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
	return isError ? [node] : node.children().flatMap(findErrorNodes);
}

/** Returns 1-based line numbers. Names and types are not checked. */
export function findSyntaxErrorLines(language: string, source: string): number[] {
	return findErrorNodes(parse(language, source).root()).map(
		(node) => node.range().start.line + 1,
	);
}

/** Parses every Swift and Kotlin file below `directories` and returns their count. */
export function checkNativeSyntax(directories: readonly string[]): number {
	const sourceFiles = directories.flatMap((directory) =>
		readdirSync(directory, { recursive: true, encoding: 'utf8' }).flatMap((relativePath) => {
			const language = LANGUAGES_BY_EXTENSION[extname(relativePath)];
			return language ? { language, path: join(directory, relativePath) } : [];
		}),
	);
	const errorLocations = sourceFiles.flatMap(({ language, path }) =>
		findSyntaxErrorLines(language, readFileSync(path, 'utf8')).map((line) => `${path}:${line}`),
	);
	assert.equal(errorLocations.length, 0, `Syntax errors at:\n${errorLocations.join('\n')}`);
	return sourceFiles.length;
}
