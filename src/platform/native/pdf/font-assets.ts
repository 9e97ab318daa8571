import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { LibreBaskerville_400Regular } from '@expo-google-fonts/libre-baskerville/400Regular';
import { Asset } from 'expo-asset';

import type { FontRole } from '@/platform/pdf-platform';

const ASSET_IDS_BY_ROLE: Record<FontRole, number> = {
	display: DMSerifDisplay_400Regular,
	label: GoogleSansFlex_400Regular,
	prose: LibreBaskerville_400Regular,
};

export async function resolveFontUri(role: FontRole): Promise<string> {
	// On Android, this copies the font from the app package to a file.
	const { localUri } = await Asset.fromModule(ASSET_IDS_BY_ROLE[role]).downloadAsync();
	if (!localUri) throw new Error(`The font asset for role ${role} has no localUri`);
	return localUri;
}
