import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';

import { isBlank } from '@/domain/text-schema';
import { useLinkedSearchQuery } from '@/hooks/use-linked-search-query';

import { SearchResults } from './search-results';
import { BackButton, ScreenFrame } from '../layout/screen-frame';
import { AppTextInput } from '../ui/app-text-input';
import { StatusMessage } from '../ui/status-message';

function SearchForm({ initialText }: { readonly initialText: string }): ReactNode {
	const [text, setText] = useState(initialText);
	const header = (
		<>
			<BackButton />
			<AppTextInput
				label="Search memories"
				className="min-w-0 flex-1"
				autoFocus={initialText === ''}
				autoCapitalize="none"
				autoCorrect={false}
				clearButtonMode="while-editing"
				returnKeyType="search"
				value={text}
				onChangeText={setText}
			/>
		</>
	);
	return (
		<ScreenFrame header={header}>
			{isBlank(text) ? (
				<StatusMessage
					icon={Search}
					title="Find a memory"
					description="Search by title, place or person."
				/>
			) : (
				<SearchResults text={text} />
			)}
		</ScreenFrame>
	);
}

export function SearchScreen(): ReactNode {
	const linkedQuery = useLinkedSearchQuery();
	return <SearchForm key={linkedQuery} initialText={linkedQuery} />;
}
