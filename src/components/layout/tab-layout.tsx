import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import Calendar from 'lucide-react-native/icons/calendar';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mixColours } from '@/domain/theme-palette';
import { usePalette } from '@/providers/theme-provider';

import { AppText, MAX_DISPLAY_FONT_SCALE } from '../ui/app-text';
import { ThemedIcon } from '../ui/themed-icon';

const TABS = [
	{ routeName: 'index', label: 'Timeline', icon: History },
	{ routeName: 'calendar', label: 'Calendar', icon: Calendar },
	{ routeName: 'map', label: 'Map', icon: MapIcon },
	{ routeName: 'groups', label: 'Groups', icon: Layers },
	{ routeName: 'settings', label: 'Settings', icon: Settings },
];

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
	const palette = usePalette();
	const indicatorColour = mixColours(palette.tabBar, palette.headerForeground, 0.12);
	return (
		<View
			role="tablist"
			className="flex-row border-t border-border px-2"
			style={{ backgroundColor: palette.tabBar, paddingBottom: insets.bottom }}
		>
			{TABS.map(({ routeName, label, icon }) => {
				const isSelected = state.routes[state.index]?.name === routeName;
				const colour = isSelected ? 'headerForeground' : 'tabBarMuted';
				return (
					<Pressable
						key={routeName}
						role="tab"
						aria-selected={isSelected}
						onPress={() => navigation.navigate(routeName)}
						className="flex-1 items-center gap-0.5 pt-2 pb-2.5 active:opacity-60"
					>
						<View
							className="h-9 w-14 items-center justify-center rounded-full"
							style={{
								backgroundColor: isSelected ? indicatorColour : palette.tabBar,
							}}
						>
							<ThemedIcon icon={icon} size={22} colour={colour} />
						</View>
						<AppText
							variant={isSelected ? 'label' : 'body'}
							maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
							className="text-xs"
							style={{ color: palette[colour] }}
						>
							{label}
						</AppText>
					</Pressable>
				);
			})}
		</View>
	);
}

export function TabLayout(): ReactNode {
	return (
		<Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
			{TABS.map(({ routeName }) => (
				<Tabs.Screen key={routeName} name={routeName} />
			))}
		</Tabs>
	);
}
