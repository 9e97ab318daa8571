import type { ReactNode } from 'react';

import { formatCount, formatInteger } from '@/domain/number-format';
import type { TransferProgress } from '@/services/backup/transfer';

import { ProgressBar } from '../ui/progress-bar';

export function TransferProgressBar({
	progress,
}: {
	readonly progress: Extract<TransferProgress, { phase: 'photos' }>;
}): ReactNode {
	const { completedCount, totalCount } = progress;
	return (
		<ProgressBar
			label={`${formatInteger(completedCount)} of ${formatCount(totalCount, 'photo')}`}
			completedCount={completedCount}
			totalCount={totalCount}
		/>
	);
}
