import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const getTextClassName = tv({
	base: 'min-w-0 max-w-full text-foreground',
	variants: {
		variant: {
			pageTitle: 'font-display text-[48px] leading-[60px]',
			title: 'font-display text-[36px] leading-[44px]',
			sheetTitle: 'font-display text-[30px] leading-[38px]',
			headline: 'font-medium text-lg leading-6',
			body: 'font-normal text-base',
			label: 'font-medium text-base',
			secondary: 'font-normal text-sm text-muted',
			caption: 'font-normal text-xs text-muted',
			error: 'font-normal text-sm text-danger',
			sectionLabel: 'font-medium text-[11px] uppercase tracking-[3px] text-muted',
			prose: 'font-prose text-base leading-7',
		},
	},
	defaultVariants: { variant: 'body' },
});

/** Display sizes are already large; scaling them by 200% would break single words. */
const DISPLAY_VARIANTS = ['pageTitle', 'title', 'sheetTitle'];
export const MAX_DISPLAY_FONT_SCALE = 1.2;

export function AppText({
	variant,
	className,
	...props
}: TextProps & VariantProps<typeof getTextClassName>): ReactNode {
	return (
		<Text
			className={getTextClassName({ variant, className })}
			maxFontSizeMultiplier={
				variant && DISPLAY_VARIANTS.includes(variant) ? MAX_DISPLAY_FONT_SCALE : undefined
			}
			{...props}
		/>
	);
}
