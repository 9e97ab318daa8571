import type { ReactNode } from 'react';

import type { DraftFieldProps } from '@/hooks/use-draft-value';

export function PhotosField(_props: DraftFieldProps): ReactNode {
	return null;
}
