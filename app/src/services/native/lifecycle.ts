import { AppState } from 'react-native';

import type { AppLifecycle } from '../types';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS also mounts the app for a background sync, and then sends no change event.
    if (AppState.currentState === 'background') listener(false);
    const subscription = AppState.addEventListener('change', state => {
      // iOS reports 'inactive' under a system prompt, while the app is still on screen.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
