import {
	allowScreenCaptureAsync,
	disableAppSwitcherProtectionAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCaptureBlocker } from '@/platform/lock-platform';

const MAX_BLUR_INTENSITY = 1;

export const nativeScreenCaptureBlocker: ScreenCaptureBlocker = {
	setEnabled(isEnabled) {
		// Android hides the preview only through `FLAG_SECURE`, which also blocks screenshots.
		if (Platform.OS === 'android')
			return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
		return isEnabled
			? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
			: disableAppSwitcherProtectionAsync();
	},
};
