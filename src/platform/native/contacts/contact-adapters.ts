import type { ContactPlatform } from '@/platform/contact-platform';

export function createContactAdapters(): ContactPlatform {
	return {};
}
