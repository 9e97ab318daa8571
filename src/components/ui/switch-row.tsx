import { Switch } from 'heroui-native/switch';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mixColours } from '@/domain/theme-palette';
import { usePalette } from '@/providers/theme-provider';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends ListRowProps {
	readonly isOn: boolean;
	readonly onChange: (isOn: boolean) => void;
	readonly isDisabled?: boolean;
}

/** The visual part of a switch, for a larger control that has the `switch` role. */
function SwitchIndicator({
	isOn,
	isDisabled,
}: Pick<SwitchRowProps, 'isOn' | 'isDisabled'>): ReactNode {
	const { accent, surface, muted } = usePalette();
	// The default track is barely visible on a card.
	const trackColours: [string, string] = [mixColours(surface, muted, 0.6), accent];
	return (
		<View aria-hidden className="pointer-events-none">
			<Switch
				isSelected={isOn}
				isDisabled={isDisabled}
				role="none"
				tabIndex={-1}
				animation={{ backgroundColor: { value: trackColours } }}
			/>
		</View>
	);
}

/** The whole row is the touch target. */
export function SwitchRow({ isOn, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactNode {
	return (
		<Pressable
			role="switch"
			aria-label={rowProps.label}
			accessibilityHint={rowProps.description ?? undefined}
			aria-checked={isOn}
			disabled={isDisabled}
			onPress={() => onChange(!isOn)}
			className="active:opacity-60"
		>
			<ListRow {...rowProps}>
				<SwitchIndicator isOn={isOn} isDisabled={isDisabled} />
			</ListRow>
		</Pressable>
	);
}
