import { Linking } from 'react-native';

export const createLinks = () => ({
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
});
