export type TimelineFilter =
	| { readonly type: 'all' | 'starred' }
	| { readonly type: 'tag'; readonly tagId: string }
	/** A `groupId` of `null` selects the events without a group. */
	| { readonly type: 'group'; readonly groupId: string | null }
	/** Calendar dates; both ends are included. */
	| { readonly type: 'dateRange'; readonly startDate: string; readonly endDate: string };
