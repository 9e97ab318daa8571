import Star from 'lucide-react-native/icons/star';
import { memo, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { calculateDayCounter, type DayCounter } from '@/domain/day-counter';
import type { EventSummary } from '@/domain/event';
import { getThumbnailPath } from '@/domain/photo';
import { useEventDetailPrefetch } from '@/hooks/use-event-queries';
import { useCurrentDate, useDateFormatter } from '@/providers/clock-provider';

import { useGroupTint } from './use-group-tint';
import { openEventDetail } from '../layout/navigation-actions';
import { AppText, MAX_DISPLAY_FONT_SCALE } from '../ui/app-text';
import { ColourDot } from '../ui/colour-dot';
import { StoredImage } from '../ui/stored-image';
import { ThemedIcon } from '../ui/themed-icon';

function EventThumbnail({ event }: { readonly event: EventSummary }): ReactNode {
	const formatDate = useDateFormatter();
	const backgroundColor = useGroupTint(event.groupColour);
	return (
		<View
			aria-hidden
			className="size-16 items-center justify-center overflow-hidden rounded-2xl"
			style={{ backgroundColor }}
		>
			{event.coverPhotoUri ? (
				<StoredImage path={getThumbnailPath(event.coverPhotoUri)} />
			) : (
				<>
					<Text
						allowFontScaling={false}
						className="font-medium text-[11px] tracking-[1px] text-foreground uppercase"
					>
						{formatDate(event.occurredAt, 'shortMonth')}
					</Text>
					<Text
						allowFontScaling={false}
						className="font-display text-2xl leading-7 text-foreground"
					>
						{Number(event.occurredAt.slice(8, 10))}
					</Text>
				</>
			)}
		</View>
	);
}

/** One text node, so that it reads as one phrase. */
function CompactCounter({ counter }: { readonly counter: DayCounter }): ReactNode {
	const valueSize = counter.value.length > 3 ? 'text-[22px]' : 'text-[30px]';
	return (
		<Text
			maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
			className="pr-1 text-right font-normal text-[12px] text-muted"
		>
			{counter.prefix && `${counter.prefix}\n`}
			<Text className={`font-display text-foreground ${valueSize}`}>{counter.value}</Text>
			{counter.suffix && `\n${counter.suffix}`}
		</Text>
	);
}

interface EventRowProps {
	readonly event: EventSummary;
	/** An extra line, such as the place that matched a search. */
	readonly annotation?: string | null;
}

export const EventRow = memo(function EventRow({ event, annotation }: EventRowProps) {
	const today = useCurrentDate();
	const prefetchDetail = useEventDetailPrefetch();
	const date = useDateFormatter()(event.occurredAt, 'mediumDate');
	const counter = event.showCounter ? calculateDayCounter(event, today) : null;
	const label = [
		event.title,
		date,
		counter?.text,
		counter?.anniversaryText,
		event.groupName,
		annotation,
		event.starred && 'starred',
	]
		.filter(Boolean)
		.join(', ');

	return (
		<Pressable
			role="button"
			aria-label={label}
			testID="event-row"
			onPress={() => prefetchDetail(event.id).then(() => openEventDetail(event.id))}
			className="mb-3 flex-row items-center gap-3 rounded-3xl bg-surface p-3 shadow-surface active:opacity-70"
		>
			<EventThumbnail event={event} />
			<View className="flex-1 gap-0.5">
				<View className="flex-row items-center gap-1">
					<AppText variant="headline" numberOfLines={2} className="shrink">
						{event.title}
					</AppText>
					{event.starred && <ThemedIcon icon={Star} size={14} colour="star" isFilled />}
				</View>
				<View className="flex-row flex-wrap items-center gap-x-1.5">
					<AppText variant="caption">{date}</AppText>
					{event.groupColour && (
						<View className="max-w-full flex-row items-center gap-1.5">
							<ColourDot colour={event.groupColour} />
							<AppText variant="caption" numberOfLines={1} className="shrink">
								{event.groupName}
							</AppText>
						</View>
					)}
				</View>
				{counter?.anniversaryText && (
					<AppText variant="caption">{counter.anniversaryText}</AppText>
				)}
				{annotation ? (
					<AppText variant="caption" numberOfLines={1} className="text-foreground">
						{annotation}
					</AppText>
				) : null}
			</View>
			{counter && <CompactCounter counter={counter} />}
		</Pressable>
	);
});
