import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { memo, useEffect, useRef, type ReactNode } from 'react';

import { LIST_CONTENT_STYLE } from './floating-add-button';

// With anchoring, a row inserted at the start would be placed above the visible area.
const SCROLL_ANCHORING = { disabled: true };

/** Keeps its last output, initially none, while `isFrozen`. */
const FrozenContent = memo<{ readonly isFrozen: boolean; readonly children: ReactNode }>(
	({ isFrozen, children }) => !isFrozen && children,
	(_previousProps, { isFrozen }) => isFrozen,
);

interface ScreenListProps<Item> extends FlashListProps<Item> {
	/** The list scrolls to its start when this value changes. */
	readonly scrollResetKey?: string;
}

/**
 * A full-screen list that renders only while its screen is focused. The rows of a covered screen
 * can measure 0 points high, and FlashList would then mount and page through all of them.
 */
export function ScreenList<Item>({
	scrollResetKey,
	...listProps
}: ScreenListProps<Item>): ReactNode {
	const listRef = useRef<FlashListRef<Item>>(null);
	useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);
	return (
		<FrozenContent isFrozen={!useIsFocused()}>
			<FlashList
				ref={listRef}
				contentContainerStyle={LIST_CONTENT_STYLE}
				maintainVisibleContentPosition={SCROLL_ANCHORING}
				{...listProps}
			/>
		</FrozenContent>
	);
}
