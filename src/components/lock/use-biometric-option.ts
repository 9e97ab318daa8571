import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';

import type { BiometricSupport } from '@/platform/lock-platform';
import { useLockSessionState } from '@/providers/lock-provider';
import { usePlatform } from '@/providers/platform-provider';

import type { IconComponent } from '../ui/themed-icon';

interface BiometricOption {
	readonly label: string;
	readonly icon: IconComponent;
	/** `null` when biometrics can be used. */
	readonly unavailabilityReason: string | null;
}

const PRESENTATION_BY_METHOD = {
	faceId: { label: 'Unlock with Face ID', icon: ScanFace },
	touchId: { label: 'Unlock with Touch ID', icon: Fingerprint },
	unspecified: { label: 'Unlock with biometrics', icon: Fingerprint },
};

function describeUnavailability({ availability, method }: BiometricSupport): string | null {
	if (availability === 'available') return null;
	if (availability === 'unenrolled') return 'No fingerprint or face is enrolled on this phone.';
	return method === 'faceId'
		? "Allow Face ID for Daymark in your phone's settings."
		: 'Not available on this phone.';
}

/** Checks again when the app returns, because enrolment is changed in the system settings. */
export function useBiometricOption(): BiometricOption {
	const { authenticator, reportError } = usePlatform();
	const { isAppActive } = useLockSessionState();
	const [support, setSupport] = useState<BiometricSupport>({
		availability: 'available',
		method: 'unspecified',
	});

	useEffect(() => {
		if (isAppActive) authenticator.getBiometricSupport().then(setSupport, reportError);
	}, [isAppActive, authenticator, reportError]);

	return {
		...PRESENTATION_BY_METHOD[support.method],
		unavailabilityReason: describeUnavailability(support),
	};
}
