import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'providers', 'services', 'db', 'platform', 'domain'];
const FIRST_HEADLESS_LAYER_INDEX = LAYERS.indexOf('services');
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'smoke/**'];

const DEVELOPMENT_IMPORTS = {
	regex: '^(@dev/|(\\.\\.?/)+dev/|node:)',
	message: 'Production code must not import dev/ or Node modules.',
};
const REACT_IMPORTS = {
	regex: '^(react|expo|@react-native|@tanstack/react)',
	message: 'This layer must run in Node.',
};
const DEVICE_IMPORTS = {
	regex: '^(@/platform/native|expo-(?!router|image$|font|status-bar|splash-screen|system-ui)|react-native-(maps|map-clustering|watch))',
	message: 'Access device libraries through a DevicePlatform interface.',
};
const BARREL_IMPORTS = {
	regex: '^(lucide-react-native|date-fns|heroui-native)$',
	message: 'Import the subpath: Metro bundles every module behind the root export.',
};

function restrictImports(files, patterns) {
	return {
		files,
		ignores: TEST_FILES,
		rules: {
			'no-restricted-imports': [
				'error',
				{ patterns: [DEVELOPMENT_IMPORTS, BARREL_IMPORTS, ...patterns] },
			],
		},
	};
}

export default typescript.config(
	{ ignores: ['dist/', '.expo/', 'ios/', 'android/', 'test-results/', '.dev-data/', '*.d.ts'] },
	typescript.configs.strict,
	{
		plugins: { import: importPlugin, 'react-hooks': reactHooks },
		rules: {
			eqeqeq: 'error',
			'import/no-duplicates': 'error',
			'import/order': [
				'error',
				{
					groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
					pathGroups: [{ pattern: '{@,@dev}/**', group: 'internal' }],
					pathGroupsExcludedImportTypes: [],
					'newlines-between': 'always',
					alphabetize: { order: 'asc' },
				},
			],
			'@typescript-eslint/consistent-type-imports': 'error',
			'@typescript-eslint/no-unused-vars': [
				'error',
				{ argsIgnorePattern: '^_', ignoreRestSiblings: true },
			],
		},
	},
	{
		files: ['**/*.{ts,tsx}'],
		ignores: TEST_FILES,
		languageOptions: { parserOptions: { projectService: true } },
		rules: {
			'@typescript-eslint/explicit-function-return-type': [
				'error',
				{ allowExpressions: true },
			],
			'@typescript-eslint/no-floating-promises': 'error',
			'react-hooks/exhaustive-deps': 'error',
			'react-hooks/rules-of-hooks': 'error',
		},
	},
	{
		files: ['**/*.js', 'smoke/**'],
		rules: { '@typescript-eslint/no-require-imports': 'off' },
	},
	{
		files: ['index.ts', 'src/**'],
		ignores: TEST_FILES,
		rules: {
			'no-console': 'error',
			// Hermes lacks these, although Node and Chromium, where the tests run, provide them.
			'no-restricted-globals': [
				'error',
				...['Buffer', 'DOMParser', 'DecompressionStream', 'crypto', 'document', 'window'],
			],
			'no-restricted-properties': [
				'error',
				...[
					'DisplayNames',
					'ListFormat',
					'Locale',
					'PluralRules',
					'RelativeTimeFormat',
					'Segmenter',
				].map((property) => ({ object: 'Intl', property })),
				...['throwIfAborted', 'toSorted', 'withResolvers', 'fromAsync'].map((property) => ({
					property,
				})),
			],
		},
	},
	restrictImports(['index.ts', 'src/**'], []),
	LAYERS.map((layer, layerIndex) =>
		restrictImports(
			[`src/${layer}/**`],
			[
				DEVICE_IMPORTS,
				...(layerIndex >= FIRST_HEADLESS_LAYER_INDEX ? [REACT_IMPORTS] : []),
				...LAYERS.slice(0, layerIndex).map((upperLayer) => ({
					regex: `^@/${upperLayer}/`,
					message: `${layer} must not import ${upperLayer}.`,
				})),
			].map((pattern) => ({
				...pattern,
				allowTypeImports: layer === 'platform' && pattern === REACT_IMPORTS,
			})),
		),
	),
	restrictImports(
		['src/platform/native/**'],
		[
			{
				regex: `^@/(${LAYERS.slice(0, LAYERS.indexOf('platform')).join('|')})/`,
				message: 'An adapter may import only platform interfaces and the domain.',
			},
		],
	),
);
