import { useEffect, useState, type ReactNode } from 'react';

import { formatCount } from '@/domain/number-format';
import type { SystemSearchItem } from '@/platform/launcher-platform';

import { countIndexedItems, indexUpdates, searchIndexedItems } from './browser-search-index';
import { PanelSection } from '../panel/panel-controls';

const MAX_RESULT_COUNT = 10;

interface IndexContent {
	readonly itemCount: number;
	readonly matchingItems: readonly SystemSearchItem[];
}

function useIndexContent(query: string): IndexContent | null {
	const [content, setContent] = useState<IndexContent | null>(null);
	useEffect(() => {
		let latestReadId = 0;
		async function readContent(): Promise<void> {
			const readId = ++latestReadId;
			const itemCount = await countIndexedItems();
			if (readId !== latestReadId) return;
			const matchingItems = await searchIndexedItems(query);
			if (readId === latestReadId) setContent({ itemCount, matchingItems });
		}
		void readContent();
		const unsubscribe = indexUpdates.subscribe(() => void readContent());
		return () => {
			latestReadId++;
			unsubscribe();
		};
	}, [query]);
	return content;
}

export function SystemSearchPanel({
	onOpenResult,
}: {
	readonly onOpenResult: (eventId: string) => void;
}): ReactNode {
	const [query, setQuery] = useState('');
	const content = useIndexContent(query);
	return (
		<PanelSection title="System search">
			<label>
				Spotlight query
				<input value={query} onChange={({ target }) => setQuery(target.value)} />
			</label>
			{content && <p>{formatCount(content.itemCount, 'item')} indexed</p>}
			{content?.matchingItems
				.slice(0, MAX_RESULT_COUNT)
				.map(({ eventId, title, subtitle }) => (
					<button key={eventId} onClick={() => onOpenResult(eventId)}>
						{title} · {subtitle}
					</button>
				))}
		</PanelSection>
	);
}
