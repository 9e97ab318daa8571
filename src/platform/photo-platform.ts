export type PhotoPlatform = Record<never, never>;
