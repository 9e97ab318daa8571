export type ContactPlatform = Record<never, never>;
