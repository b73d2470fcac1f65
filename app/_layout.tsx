export { RootNavigator as default } from '../src/navigation/RootNavigator';

// A link or an alert opens its screen on top of the tabs, so that Back leads to the Dashboard.
export const unstable_settings = { anchor: '(tabs)' };
