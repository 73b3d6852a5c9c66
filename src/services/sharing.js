import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

// iOS takes a uniform type identifier where Android takes a MIME type.
const TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
  'text/csv': 'public.comma-separated-values-text',
};

export const createSharing = () => ({
  shareFile: ({ uri, mimeType, title }) =>
    shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType], dialogTitle: title }),
  shareText: (message) => Share.share({ message }),
});
