export type LockPlatform = Record<never, never>;
