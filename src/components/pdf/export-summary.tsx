import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatEventCount } from '@/domain/number-format';
import { usePlatform } from '@/providers/platform-provider';
import { selectPaperSize } from '@/services/pdf/paper-size';
import { MAX_PRINTED_PHOTO_COUNT } from '@/services/pdf/pdf-selection';

import { AppText } from '../ui/app-text';

/** A miniature of a printed page. */
function PageIllustration(): ReactNode {
	return (
		<View className="h-24 w-[68px] gap-1 rounded-md border border-border p-2">
			<View className="h-px bg-muted" />
			<View className="mt-0.5 h-1.5 w-2/3 rounded-full bg-foreground" />
			<View className="my-0.5 h-8 flex-row gap-0.5">
				<View className="flex-2 rounded-xs bg-accent" />
				<View className="flex-1 rounded-xs bg-accent opacity-40" />
			</View>
			<View className="h-0.5 bg-border" />
			<View className="h-0.5 bg-border" />
			<View className="h-0.5 w-1/2 bg-border" />
		</View>
	);
}

export function ExportSummary({ eventCount }: { readonly eventCount: number }): ReactNode {
	const paperSize = selectPaperSize(usePlatform().getRegionCode());
	return (
		<>
			<View className="flex-row items-center gap-4 rounded-3xl bg-surface p-4 shadow-surface">
				<PageIllustration />
				<View className="flex-1">
					<AppText variant="sheetTitle">{formatEventCount(eventCount)}</AppText>
					<AppText variant="secondary">
						{`Oldest first. Each starts a new ${paperSize.name} page, with up to ${MAX_PRINTED_PHOTO_COUNT} photos.`}
					</AppText>
				</View>
			</View>
			<AppText variant="secondary" className="px-4">
				A PDF has no passcode. Anyone who has the file can read it.
			</AppText>
		</>
	);
}
