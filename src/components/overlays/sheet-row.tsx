import { useState, type ReactNode } from 'react';

import { ModalSheet } from './modal-sheet';
import { PressableRow, type ListRowProps } from '../ui/list-row';

interface SheetRowProps extends ListRowProps {
	readonly value?: string;
	readonly renderContent: (closeSheet: () => void) => ReactNode;
}

/** A row that opens a sheet titled with the row's label. */
export function SheetRow({ renderContent, ...rowProps }: SheetRowProps): ReactNode {
	const [isOpen, setIsOpen] = useState(false);
	const closeSheet = (): void => setIsOpen(false);
	return (
		<>
			<PressableRow {...rowProps} onPress={() => setIsOpen(true)} />
			{isOpen && (
				<ModalSheet title={rowProps.label} onClose={closeSheet}>
					{renderContent(closeSheet)}
				</ModalSheet>
			)}
		</>
	);
}
