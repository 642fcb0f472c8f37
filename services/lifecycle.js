import { AppState } from 'react-native';

// iOS reports 'inactive' behind a system prompt, while the app is visible and still running.
const isForegroundState = (appState) => appState !== 'background';

export const lifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'inactive') listener(isForegroundState(appState));
    });
    return () => subscription.remove();
  },
};
