import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { THEME_SWATCHES } from '@/domain/theme-palette';
import { useSettingsQuery } from '@/hooks/use-settings-query';
import { useJournal } from '@/providers/journal-provider';
import { updateSettings, type SettingsUpdate } from '@/services/settings-service';

import { useToasts } from '../overlays/use-toasts';
import { ChoiceChip } from '../ui/choice-chip';
import { ListRow } from '../ui/list-row';
import { RowGroup } from '../ui/row-group';
import { QueryBoundary } from '../ui/status-message';
import { SwatchGrid } from '../ui/swatch-grid';

const THEME_MODE_OPTIONS = [
	{ themeMode: 'light', label: 'Light' },
	{ themeMode: 'dark', label: 'Dark' },
	{ themeMode: 'system', label: 'System' },
] as const;

export function AppearanceSettings(): ReactNode {
	const journal = useJournal();
	const query = useSettingsQuery();
	const { reportFailure } = useToasts();
	const settings = query.data;
	if (!settings) return <QueryBoundary query={query} />;

	function updateTheme(update: SettingsUpdate): void {
		void reportFailure("Couldn't change the theme", updateSettings(journal, update));
	}

	return (
		<RowGroup title="Appearance">
			<View className="pb-3">
				<ListRow icon={SunMoon} label="Theme" />
				<View className="flex-row flex-wrap gap-x-2">
					{THEME_MODE_OPTIONS.map(({ themeMode, label }) => (
						<ChoiceChip
							key={themeMode}
							label={label}
							className="grow"
							isSelected={settings.themeMode === themeMode}
							onPress={() => updateTheme({ themeMode })}
						/>
					))}
				</View>
			</View>
			<View className="pb-3">
				<ListRow icon={Palette} label="Background colour" />
				<SwatchGrid
					label="Background colour"
					swatches={THEME_SWATCHES}
					selectedColour={settings.backgroundColour}
					onSelect={(backgroundColour) => updateTheme({ backgroundColour })}
				/>
			</View>
		</RowGroup>
	);
}
