import { Switch } from 'heroui-native/switch';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends ListRowProps {
	readonly isOn: boolean;
	readonly onChange: (isOn: boolean) => void;
	readonly isDisabled?: boolean;
}

/** The visual part of a switch, for a larger control that has the `switch` role. */
export function SwitchIndicator({
	isOn,
	isDisabled,
}: Pick<SwitchRowProps, 'isOn' | 'isDisabled'>): ReactNode {
	return (
		<View aria-hidden className="pointer-events-none">
			<Switch isSelected={isOn} isDisabled={isDisabled} tabIndex={-1} />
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
