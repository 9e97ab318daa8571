import { expect, it } from 'vitest';

import { findSyntaxErrorLines } from './syntax-check';

it.each([
	['swift', 'func add(a: Int) -> Int {\n  return max(a, 1)\n}\n'],
	['kotlin', 'fun add(a: Int): Int {\n  return maxOf(a, 1)\n}\n'],
])('accepts valid %s and reports missing and stray tokens', (language, source) => {
	expect(findSyntaxErrorLines(language, source)).toEqual([]);
	expect(findSyntaxErrorLines(language, source.replace('1)', '1'))).toEqual([2]);
	expect(findSyntaxErrorLines(language, source.replace('a, 1', 'a,, 1'))).toEqual([2]);
	expect(findSyntaxErrorLines(language, source.replace('}', ''))).not.toEqual([]);
});
