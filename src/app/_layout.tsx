export { RootLayout as default } from '@/components/layout/root-layout';

// Places the tabs below any screen that a link opens, so that Back leads to the Timeline.
export const unstable_settings = { anchor: '(tabs)' };
