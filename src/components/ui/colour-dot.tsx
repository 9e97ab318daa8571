import type { ReactNode } from 'react';
import { View } from 'react-native';

export function ColourDot({
	colour,
	size = 8,
}: {
	readonly colour: string;
	readonly size?: number;
}): ReactNode {
	return (
		<View
			style={{ backgroundColor: colour, width: size, height: size, borderRadius: size / 2 }}
		/>
	);
}
