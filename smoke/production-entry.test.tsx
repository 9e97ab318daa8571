import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { setItems } from 'expo-quick-actions';
import { AppRegistry, Platform } from 'react-native';
import MapView from 'react-native-maps';

configure({ asyncUtilTimeout: 15_000 });

async function pressControl(role, name) {
	fireEvent.press(await screen.findByRole(role, { name }));
}

test('the production entry records an event and renders every tab', async () => {
	const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
	// Libraries warn that Jest provides neither styles nor layout.
	jest.spyOn(console, 'warn').mockImplementation(() => undefined);
	const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
	require('../index');
	const Root = registerComponent.mock.lastCall[1]();
	render(<Root />);

	await screen.findByText('No memories yet');
	await pressControl('button', 'New memory');
	fireEvent.changeText(await screen.findByLabelText('Title'), 'Beach day');
	await pressControl('button', /^Reminder/);
	await pressControl('button', 'Add reminder');
	await screen.findByRole('switch', { name: 'Yearly, on the day' });
	await pressControl('button', 'Done');
	await pressControl('button', /^Place/);
	await pressControl('button', /current location/i);
	await screen.findAllByText('43.2630° N, 2.9350° W');
	await pressControl('button', 'Done');
	await pressControl('button', 'Save');
	await screen.findByRole('button', { name: 'Edit' });
	expect(screen.getByText('Today')).toBeOnTheScreen();
	// This build has no Google Maps key, so Android must mount no map.
	expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);

	await pressControl('button', 'Back');
	for (const name of ['Calendar', 'Map', 'Groups', 'Settings']) {
		await pressControl('tab', name);
		await screen.findByRole('heading', { name });
	}
	await waitFor(() =>
		expect(scheduleNotificationAsync).toHaveBeenCalledWith(
			expect.objectContaining({ content: expect.objectContaining({ title: 'Beach day' }) }),
		),
	);
	expect(setItems.mock.lastCall[0].map(({ title }) => title)).toEqual([
		'New memory',
		'Search',
		"Today's counters",
		...(Platform.OS === 'android' ? ['Beach day'] : []),
	]);
	// Database results arrive between the test's steps, which React reports as updates outside `act`.
	expect(
		consoleError.mock.calls.filter(
			([message]) => !String(message).includes('not wrapped in act'),
		),
	).toEqual([]);
});
