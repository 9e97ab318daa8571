import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';

import { LIST_CONTENT_STYLE } from './floating-add-button';

// With anchoring, a row inserted at the start would be placed above the visible area.
const SCROLL_ANCHORING = { disabled: true };

interface ScreenListProps<Item> extends FlashListProps<Item> {
	/** The list scrolls to its start when this value changes. */
	readonly scrollResetKey?: string;
}

export function ScreenList<Item>({
	scrollResetKey,
	...listProps
}: ScreenListProps<Item>): ReactNode {
	const listRef = useRef<FlashListRef<Item>>(null);
	useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);
	return (
		<FlashList
			ref={listRef}
			contentContainerStyle={LIST_CONTENT_STYLE}
			maintainVisibleContentPosition={SCROLL_ANCHORING}
			{...listProps}
		/>
	);
}
