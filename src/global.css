@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@source '../node_modules/heroui-native/lib';

/* Colour variables are assigned at run time by providers/theme-provider.tsx. */
@theme {
	--font-normal: 'GoogleSansFlex_400Regular';
	--font-medium: 'GoogleSansFlex_500Medium';
	--font-semibold: 'GoogleSansFlex_600SemiBold';
	--font-display: 'DMSerifDisplay_400Regular';
	--font-prose: 'LibreBaskerville_400Regular';
}
