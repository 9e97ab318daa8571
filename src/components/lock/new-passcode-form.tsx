import { useState, type ReactNode } from 'react';

import { MAX_PASSCODE_DIGITS, MIN_PASSCODE_DIGITS } from '@/services/lock/passcode-hash';

import { PasscodeInput } from './passcode-input';
import { AppText } from '../ui/app-text';
import { TextButton } from '../ui/text-button';

/** Calls `onSubmit` once, after the same passcode has been typed twice. */
export function NewPasscodeForm({
	onSubmit,
}: {
	readonly onSubmit: (passcode: string) => void;
}): ReactNode {
	const [value, setValue] = useState('');
	const [firstEntry, setFirstEntry] = useState<string | null>(null);
	const [hasMismatch, setHasMismatch] = useState(false);
	const isSubmitted = value === firstEntry;

	function startEntry(previousEntry: string | null): void {
		setFirstEntry(previousEntry);
		setValue('');
	}

	function handleChange(passcode: string): void {
		const isMismatch = passcode.length === firstEntry?.length && passcode !== firstEntry;
		setValue(passcode);
		setHasMismatch(isMismatch);
		if (isMismatch) startEntry(null);
		if (passcode === firstEntry) onSubmit(passcode);
	}

	const prompt = firstEntry
		? 'Enter the new passcode again'
		: `Choose a passcode of ${MIN_PASSCODE_DIGITS} to ${MAX_PASSCODE_DIGITS} digits`;
	return (
		<>
			<PasscodeInput
				variant="sheet"
				message={hasMismatch ? "Those didn't match. Start again." : prompt}
				isError={hasMismatch}
				isDisabled={isSubmitted}
				value={value}
				minLength={firstEntry?.length ?? MIN_PASSCODE_DIGITS}
				maxLength={firstEntry?.length ?? MAX_PASSCODE_DIGITS}
				onChange={handleChange}
			/>
			<TextButton
				label="Continue"
				isDisabled={firstEntry !== null || value.length < MIN_PASSCODE_DIGITS}
				onPress={() => startEntry(value)}
			/>
			<AppText variant="caption" className="text-center">
				If you forget it, the only way back in is to erase the journal on this phone.
			</AppText>
		</>
	);
}
