export type PlacePlatform = Record<never, never>;
