/** Published after each commit. Query caches, reconcilers and the backup queue subscribe to it. */
export type JournalChange =
	/** The events were created, edited, soft-deleted or undeleted. */
	| { readonly type: 'events'; readonly eventIds: readonly string[] }
	| { readonly type: 'groups' | 'tags' | 'reminders' | 'settings' | 'drafts' }
	/** The passcode or a privacy toggle changed. */
	| { readonly type: 'privacy' };
