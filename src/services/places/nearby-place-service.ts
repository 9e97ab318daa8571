import { and, between, desc, isNotNull, lte, sql } from 'drizzle-orm';

import { IS_ACTIVE_EVENT } from '@/db/predicates';
import { events } from '@/db/schema';
import type { Coordinates } from '@/domain/event';

import type { JournalHandle } from '../journal';

const NEARBY_RADIUS_METRES = 200;
/** The arc length of one degree on a sphere with the Earth's mean radius. */
const METRES_PER_DEGREE = 111_195;
const NEARBY_RADIUS_DEGREES = NEARBY_RADIUS_METRES / METRES_PER_DEGREE;

/** Returns the place name of the nearest active event within 200 m; the newest wins a tie. */
export async function findNearbyPlaceName(
	journal: JournalHandle,
	{ latitude, longitude }: Coordinates,
): Promise<string | null> {
	// The equirectangular approximation needs no trigonometric SQL functions, which are optional.
	const longitudeScale = Math.cos((latitude * Math.PI) / 180);
	const longitudeDelta = sql`abs(${events.longitude} - ${longitude})`;
	const eastOffset = sql`(min(${longitudeDelta}, 360 - ${longitudeDelta}) * ${longitudeScale})`;
	const northOffset = sql`(${events.latitude} - ${latitude})`;
	const squaredDistance = sql`(${eastOffset} * ${eastOffset} + ${northOffset} * ${northOffset})`;
	const [nearestEvent] = await journal.database.runQuery((executor) =>
		executor
			.select({ placeName: events.placeName })
			.from(events)
			.where(
				and(
					IS_ACTIVE_EVENT,
					between(
						events.latitude,
						latitude - NEARBY_RADIUS_DEGREES,
						latitude + NEARBY_RADIUS_DEGREES,
					),
					lte(squaredDistance, NEARBY_RADIUS_DEGREES ** 2),
					isNotNull(events.placeName),
				),
			)
			.orderBy(squaredDistance, desc(events.occurredAt))
			.limit(1),
	);
	return nearestEvent?.placeName ?? null;
}
