import type { ReactNode } from 'react';

import { AppText } from '../ui/app-text';

export function ListHeading({ title }: { readonly title: string }): ReactNode {
	return (
		<AppText variant="sectionLabel" role="heading" className="pt-1 pb-3">
			{title}
		</AppText>
	);
}
