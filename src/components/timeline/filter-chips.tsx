import { dequal } from 'dequal';
import { memo, type ReactNode } from 'react';
import { FlatList } from 'react-native';

import type { JournalTag } from '@/domain/tag';
import type { TimelineFilter } from '@/domain/timeline-filter';

import { ChoiceChip } from '../ui/choice-chip';

interface FilterChipsProps {
	readonly tags: readonly JournalTag[];
	readonly filter: TimelineFilter;
	readonly onChange: (filter: TimelineFilter) => void;
}

interface FilterChipProps extends Pick<FilterChipsProps, 'filter' | 'onChange'> {
	readonly label: string;
	readonly isSelected: boolean;
}

const FilterChip = memo(function FilterChip({ filter, onChange, ...chipProps }: FilterChipProps) {
	return <ChoiceChip {...chipProps} backdrop="page" onPress={() => onChange(filter)} />;
}, dequal);

export function FilterChips({ tags, filter, onChange }: FilterChipsProps): ReactNode {
	const options: { label: string; filter: TimelineFilter }[] = [
		{ label: 'All', filter: { type: 'all' } },
		{ label: 'Starred', filter: { type: 'starred' } },
		...tags.map(({ id, name }) => ({
			label: name,
			filter: { type: 'tag', tagId: id } as const,
		})),
	];
	return (
		<FlatList
			horizontal
			data={options}
			keyExtractor={({ label }) => label}
			showsHorizontalScrollIndicator={false}
			style={{ flexGrow: 0, flexShrink: 0 }}
			contentContainerClassName="gap-2 px-4"
			renderItem={({ item }) => (
				<FilterChip
					{...item}
					isSelected={dequal(item.filter, filter)}
					onChange={onChange}
				/>
			)}
		/>
	);
}
