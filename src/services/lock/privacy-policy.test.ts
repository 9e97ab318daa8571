import { describe, expect, it, vi } from 'vitest';

import { createInMemorySecretStore } from '@dev/fakes/in-memory-secret-store';

import { readPrivacyPolicy } from './privacy-policy';

const ALL_HIDDEN = { isSearchHidden: true, areTitlesHidden: true };

describe('readPrivacyPolicy', () => {
	it('hides everything when the store rejects', async () => {
		const secretStore = createInMemorySecretStore();
		vi.spyOn(secretStore, 'readSecret').mockRejectedValue(new Error('Injected failure'));
		expect(await readPrivacyPolicy(secretStore)).toEqual(ALL_HIDDEN);
	});

	it.each(['', 'null', '{}', '{'])('hides everything when the value is %j', async (value) => {
		const secretStore = createInMemorySecretStore();
		await secretStore.writeSecret('lockState', value);
		expect(await readPrivacyPolicy(secretStore)).toEqual(ALL_HIDDEN);
	});
});
