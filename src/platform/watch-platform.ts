export type WatchPlatform = Record<never, never>;
