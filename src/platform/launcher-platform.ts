export type LauncherPlatform = Record<never, never>;
