import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

const COLOR_SCHEMES = { day: 'light', night: 'dark', automatic: 'auto' };

export function createAppearance() {
  // The splash stays until the stored theme is applied, so that night has no white flash.
  SplashScreen.preventAutoHideAsync();

  return {
    /** Makes the keyboard, the date picker and other system views follow the `theme` setting. */
    setTheme: (theme) => Appearance.setColorScheme(COLOR_SCHEMES[theme]),
    setBackgroundColor: (color) => setBackgroundColorAsync(color),
    hideSplash: () => SplashScreen.hide(),
  };
}
