import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { calculateDayCounter } from '@/domain/day-counter';
import type { EventSummary } from '@/domain/event';
import { useCurrentDate } from '@/providers/clock-provider';

import { useGroupTint } from '../timeline/use-group-tint';
import { AppText, MAX_DISPLAY_FONT_SCALE } from '../ui/app-text';

export function CounterCard({ event }: { readonly event: EventSummary }): ReactNode {
	const counter = calculateDayCounter(event, useCurrentDate());
	return (
		<View
			className="rounded-3xl px-4 py-3"
			style={{ backgroundColor: useGroupTint(event.groupColour) }}
		>
			<Text
				maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
				className="font-normal text-[18px] text-foreground"
			>
				{counter.prefix && `${counter.prefix} `}
				<Text className="font-display text-[48px]">{counter.value}</Text>
				{counter.suffix && ` ${counter.suffix}`}
			</Text>
			{counter.anniversaryText && (
				<AppText className="pb-1 text-sm">{counter.anniversaryText}</AppText>
			)}
		</View>
	);
}
