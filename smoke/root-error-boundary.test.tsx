import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RootErrorBoundary } from '../src/components/layout/root-error-boundary';

test('replaces a failed render without showing its message, and retries', () => {
	jest.spyOn(console, 'error').mockImplementation(() => undefined);
	jest.spyOn(console, 'warn').mockImplementation(() => undefined);
	let shouldThrow = true;
	function UnstableContent() {
		if (shouldThrow) throw new Error('private title');
		return <Text>Recovered</Text>;
	}

	render(<UnstableContent />, { wrapper: RootErrorBoundary });
	expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
	expect(screen.queryByText(/private title/)).toBeNull();
	shouldThrow = false;
	fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
	expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
