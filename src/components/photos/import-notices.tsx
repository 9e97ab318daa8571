import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { MAX_PHOTO_COUNT } from '@/domain/limits';
import { formatCount } from '@/domain/number-format';
import { MAX_SOURCE_MEGABYTES, MAX_SOURCE_MEGAPIXELS } from '@/domain/photo-size';
import type { DraftFieldProps } from '@/hooks/use-draft-value';
import { usePlatform } from '@/providers/platform-provider';
import type { PhotoImporter, PhotoRejection } from '@/services/photos/photo-importer';
import type { PhotoImportErrorCode } from '@/services/photos/photo-inspection';

import { useToasts } from '../overlays/use-toasts';
import { NoticeBanner } from '../ui/notice-banner';

const CAUSES_BY_CODE: Record<PhotoImportErrorCode, string> = {
	emptyFile: 'the file is empty',
	fileTooLarge: `it's larger than ${MAX_SOURCE_MEGABYTES} MB`,
	notAnImage: "it isn't a supported image",
	tooManyPixels: `it has more than ${MAX_SOURCE_MEGAPIXELS} megapixels`,
	undecodable: "it's damaged, or this phone can't open its format",
	unreadable: "the file couldn't be read",
	storageFull: 'your phone is out of storage',
};

function describeOmissions(rejections: readonly PhotoRejection[], overflowCount: number): string {
	const sentences = rejections.map(
		({ fileName, code }) => `“${fileName}” wasn't added: ${CAUSES_BY_CODE[code]}.`,
	);
	if (overflowCount > 0) {
		const subject = formatCount(overflowCount, "photo wasn't", "photos weren't");
		sentences.push(`A memory holds up to ${MAX_PHOTO_COUNT} photos, so ${subject} added.`);
	}
	return sentences.join('\n');
}

export function ImportNotices({
	session,
	importer: { store },
}: DraftFieldProps & { readonly importer: PhotoImporter }): ReactNode {
	const { openSystemSettings, reportError } = usePlatform();
	const { showToast } = useToasts();
	const { rejections, overflowCount, isLocationRedacted } = useStore(store);
	const omissionText = describeOmissions(rejections, overflowCount);

	// The editor closes as soon as a waiting Save completes, so its banner would not be read.
	useEffect(
		() =>
			store.subscribe((state, previous) => {
				const description = describeOmissions(state.rejections, state.overflowCount);
				const previousText = describeOmissions(previous.rejections, previous.overflowCount);
				const isSaving = session.store.getState().status === 'saving';
				if (isSaving && description && description !== previousText)
					showToast({ message: 'Not every photo was added', description });
			}),
		[store, session, showToast],
	);

	return (
		<>
			{omissionText ? (
				<NoticeBanner
					isError
					icon={CircleAlert}
					message={omissionText}
					dismissAction={{
						label: 'Dismiss photo notice',
						onPress: () => store.setState({ rejections: [], overflowCount: 0 }),
					}}
				/>
			) : null}
			{isLocationRedacted && (
				<NoticeBanner
					icon={MapPinOff}
					message="Android hides where photos were taken until you allow Daymark access to all photos."
					action={{
						label: 'Settings',
						onPress: () => void openSystemSettings().catch(reportError),
					}}
				/>
			)}
		</>
	);
}
