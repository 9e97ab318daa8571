import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePlatform } from '@/providers/platform-provider';

import { useCloudAccount } from './use-cloud-account';
import { TextButton } from '../ui/text-button';

export function openRestoreScreen(): void {
	router.navigate('/restore');
}

export function RestoreButton({
	onOpen = openRestoreScreen,
}: {
	readonly onOpen?: () => void;
}): ReactNode {
	const { runWithAccount } = useCloudAccount();
	return (
		usePlatform().cloudStorage && (
			<TextButton label="Restore" variant="ghost" onPress={() => runWithAccount(onOpen)} />
		)
	);
}
