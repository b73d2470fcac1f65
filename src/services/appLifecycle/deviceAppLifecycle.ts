import { AppState } from 'react-native';

import type { AppLifecycle } from './AppLifecycle';

// iOS is "inactive" under a permission prompt or Control Centre, where the app still runs.
const isForeground = () => AppState.currentState !== 'background';

export const deviceAppLifecycle: AppLifecycle = {
  isForeground,
  addChangeListener(listener) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (wasForeground === (state !== 'background')) return;
      wasForeground = !wasForeground;
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};
