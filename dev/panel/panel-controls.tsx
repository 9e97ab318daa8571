import type { PropsWithChildren, ReactNode } from 'react';

import type { PermissionState } from '@/platform/permission';

export const PERMISSION_STATES: readonly PermissionState[] = ['undetermined', 'granted', 'denied'];

export function PanelSection({
	title,
	children,
}: PropsWithChildren<{ readonly title: string }>): ReactNode {
	return (
		<fieldset>
			<legend>{title}</legend>
			{children}
		</fieldset>
	);
}

interface PanelSelectProps<Option> {
	readonly label: string;
	readonly options: readonly Option[];
	readonly value: Option;
	readonly onChange: (option: Option) => void;
}

export function PanelSelect<Option extends string>({
	label,
	options,
	value,
	onChange,
}: PanelSelectProps<Option>): ReactNode {
	return (
		<label>
			{label}
			<select
				aria-label={label}
				value={value}
				onChange={({ target }) => onChange(target.value as Option)}
			>
				{options.map((option) => (
					<option key={option}>{option}</option>
				))}
			</select>
		</label>
	);
}
