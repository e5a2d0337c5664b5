export { RootLayout as default } from '@/components/shell/RootLayout';

// Puts the tabs under a screen that is opened by a link, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
