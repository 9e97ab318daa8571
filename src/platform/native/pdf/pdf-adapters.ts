import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PdfPlatform } from '@/platform/pdf-platform';

import { resolveFontUri } from './font-assets';
import { nativePdfRenderer } from './native-pdf-renderer';
import { getFileUri } from '../native-file-store';

export function createPdfAdapters(): PdfPlatform {
	return {
		pdfRenderer: nativePdfRenderer,
		fileSharer: {
			sharePdfFile: (path) =>
				shareAsync(getFileUri(path), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
			// Android passes a content URI, which a mail or upload service can open much later.
			isReadDeferred: Platform.OS === 'android',
		},
		readFontFile: async (role) => new File(await resolveFontUri(role)).bytes(),
		getRegionCode: () => getLocales()[0].regionCode,
	};
}
