import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';

import type { QueryStatus } from '@/hooks/use-journal-query';
import { useSearchMatches } from '@/hooks/use-search-query';
import type { SearchField, SearchMatch } from '@/services/events/search-service';

import { ScreenList } from '../layout/screen-list';
import { EventRow } from '../timeline/event-row';
import { ListHeading } from '../timeline/list-heading';
import { QueryBoundary, StatusMessage } from '../ui/status-message';
import { TextButton, type ButtonAction } from '../ui/text-button';

/** A collapsed section is short, so that the sections below it stay within reach. */
const COLLAPSED_MATCH_COUNT = 5;

type ResultRow = { readonly key: string } & (
	| { readonly type: 'heading'; readonly title: string }
	| { readonly type: 'match'; readonly match: SearchMatch }
	| { readonly type: 'action'; readonly action: ButtonAction }
);

function useResultSection(
	field: SearchField,
	title: string,
	text: string,
): { query: QueryStatus; rows: ResultRow[] } {
	const query = useSearchMatches(field, text);
	const [expandedText, setExpandedText] = useState<string | null>(null);
	const isExpanded = expandedText === text;
	const matches = isExpanded ? query.items : query.items.slice(0, COLLAPSED_MATCH_COUNT);

	const rows: ResultRow[] = matches.map((match) => ({
		type: 'match',
		key: field + match.id,
		match,
	}));
	if (matches.length > 0) rows.unshift({ type: 'heading', key: field, title });
	if (query.hasNextPage || matches.length < query.items.length) {
		const onPress = isExpanded ? query.loadNextPage : () => setExpandedText(text);
		rows.push({
			type: 'action',
			key: `${field}-action`,
			action: { label: `More in ${title}`, onPress },
		});
	}
	return { query, rows };
}

function renderResultRow({ item }: { readonly item: ResultRow }): ReactElement {
	switch (item.type) {
		case 'heading':
			return <ListHeading title={item.title} />;
		case 'match':
			return <EventRow event={item.match} annotation={item.match.matchedText} />;
		case 'action':
			return <TextButton {...item.action} variant="ghost" className="mb-3" />;
	}
}

export function SearchResults({ text }: { readonly text: string }): ReactNode {
	const sections = [
		useResultSection('title', 'Title', text),
		useResultSection('place', 'Place', text),
		useResultSection('contacts', 'Contacts', text),
	] as const;
	const rows = sections.flatMap((section) => section.rows);
	const { query } = sections.find((section) => section.query.status !== 'success') ?? sections[0];
	return (
		<ScreenList
			scrollResetKey={text}
			data={rows}
			keyExtractor={(row) => row.key}
			getItemType={(row) => row.type}
			renderItem={renderResultRow}
			keyboardDismissMode="on-drag"
			keyboardShouldPersistTaps="handled"
			ListFooterComponent={
				<QueryBoundary query={query}>
					{rows.length === 0 && (
						<StatusMessage
							icon={SearchX}
							title="Nothing found"
							description="Try a shorter word, a place or a name."
						/>
					)}
				</QueryBoundary>
			}
		/>
	);
}
