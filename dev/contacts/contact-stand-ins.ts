import type { ContactPlatform } from '@/platform/contact-platform';

export const contactStandIns: ContactPlatform = {};
