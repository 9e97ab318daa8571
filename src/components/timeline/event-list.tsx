import type { ReactElement, ReactNode } from 'react';

import type { EventSummary } from '@/domain/event';
import type { PagedQuery } from '@/hooks/use-journal-query';

import { EventRow } from './event-row';
import { ListHeading } from './list-heading';
import { ScreenList } from '../layout/screen-list';
import { QueryBoundary } from '../ui/status-message';

interface EventListProps<Item> {
	readonly query: PagedQuery<Item>;
	/** A heading precedes each run of items with the same result. */
	readonly getHeading?: (item: Item) => string;
	readonly header?: ReactElement;
	readonly emptyState: ReactNode;
	/** The list scrolls to its start when this value changes. */
	readonly scrollResetKey?: string;
}

export function EventList<Item extends EventSummary>({
	query,
	getHeading,
	header,
	emptyState,
	scrollResetKey,
}: EventListProps<Item>): ReactNode {
	return (
		<ScreenList
			scrollResetKey={scrollResetKey}
			data={query.items}
			keyExtractor={(item) => item.id}
			renderItem={({ item, index }) => {
				const heading = getHeading?.(item);
				const previousItem = query.items[index - 1];
				const isSectionStart = !previousItem || getHeading?.(previousItem) !== heading;
				return (
					<>
						{heading && isSectionStart ? <ListHeading title={heading} /> : null}
						<EventRow event={item} />
					</>
				);
			}}
			onEndReached={query.loadNextPage}
			onEndReachedThreshold={2}
			ListHeaderComponent={header}
			ListFooterComponent={
				<QueryBoundary query={query}>
					{query.items.length === 0 && emptyState}
				</QueryBoundary>
			}
		/>
	);
}
