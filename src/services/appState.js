import { AppState } from 'react-native';

// The state is 'unknown' or null for a moment at launch, when the app is in the foreground.
const isActiveState = (state) => state !== 'background' && state !== 'inactive';

export const createAppState = () => ({
  isActive: () => isActiveState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(isActiveState(state)),
    );
    return () => subscription.remove();
  },
});
