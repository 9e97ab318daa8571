import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type Ref } from 'react';

import { LIST_CONTENT_STYLE } from '../layout/floating-add-button';

// With anchoring, a row inserted at the start would be placed above the visible area.
const SCROLL_ANCHORING = { disabled: true };

interface ListProps<Item> extends Pick<
	FlashListProps<Item>,
	'contentContainerStyle' | 'maintainVisibleContentPosition'
> {
	readonly ref: Ref<FlashListRef<Item>>;
}

/** The props of a full-screen list, which scrolls to its start when `scrollResetKey` changes. */
export function useListProps<Item>(scrollResetKey?: string): ListProps<Item> {
	const ref = useRef<FlashListRef<Item>>(null);
	useEffect(() => ref.current?.scrollToTop({ animated: false }), [scrollResetKey]);
	return {
		ref,
		contentContainerStyle: LIST_CONTENT_STYLE,
		maintainVisibleContentPosition: SCROLL_ANCHORING,
	};
}
