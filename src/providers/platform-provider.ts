import { createContext } from 'react';

import type { DevicePlatform } from '@/platform/device-platform';

import { useRequiredContext } from './use-required-context';

export const PlatformContext = createContext<DevicePlatform | null>(null);

export function usePlatform(): DevicePlatform {
	return useRequiredContext(PlatformContext, 'PlatformContext');
}
