import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { selectTextColour } from '@/domain/theme-palette';

interface SwatchGridProps {
	readonly label: string;
	readonly swatches: readonly { readonly name: string; readonly colour: string }[];
	readonly selectedColour: string;
	readonly onSelect: (colour: string) => void;
}

export function SwatchGrid({
	label,
	swatches,
	selectedColour,
	onSelect,
}: SwatchGridProps): ReactNode {
	return (
		<View role="radiogroup" aria-label={label} className="-mx-1 flex-row flex-wrap">
			{swatches.map(({ name, colour }) => (
				<Pressable
					key={colour}
					role="radio"
					aria-label={name}
					aria-checked={colour === selectedColour}
					onPress={() => onSelect(colour)}
					className="h-12 w-[16.66%] items-center justify-center active:opacity-60"
				>
					<View
						className="size-10 items-center justify-center rounded-full border border-border"
						style={{ backgroundColor: colour }}
					>
						{colour === selectedColour && (
							<Check aria-hidden size={20} color={selectTextColour(colour)} />
						)}
					</View>
				</Pressable>
			))}
		</View>
	);
}
