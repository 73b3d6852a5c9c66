const DAY_BACKGROUND = '#E9E7FB';
const NIGHT_BACKGROUND = '#16182B';
const APP_IDENTIFIER = 'app.fennlet';
const MICROPHONE_PERMISSION =
  'Fennlet listens for up to 10 seconds to guess why your baby is crying. The sound is analyzed on this phone and never saved or uploaded.';

/** `rootDirectory` is the repository root, relative to the project that loads this config. */
export const createAppConfig = (rootDirectory) => ({
  name: 'Fennlet',
  slug: 'fennlet',
  scheme: 'fennlet',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${rootDirectory}/assets/icons/icon.png`,
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // "Save Image" in the share sheet writes to the library as this app.
      NSPhotoLibraryAddUsageDescription: 'Fennlet saves the milestone card to your photos.',
      // The log must reach a new phone, also without an account.
      RCTAsyncStorageExcludeFromBackup: false,
    },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: `${rootDirectory}/assets/icons/adaptive-foreground.png`,
      backgroundImage: `${rootDirectory}/assets/icons/adaptive-background.png`,
      monochromeImage: `${rootDirectory}/assets/icons/adaptive-monochrome.png`,
    },
    // The system pickers read no storage. The camera needs the write permission before Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'expo-audio',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        enableBackgroundPlayback: true,
        enableBackgroundRecording: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'Fennlet uses the photo you choose for your child’s profile or a milestone.',
        cameraPermission:
          'Fennlet uses the camera to take a photo for your child’s profile or a milestone.',
        // `false` here would remove the permission that expo-audio needs.
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    [
      'expo-notifications',
      {
        icon: `${rootDirectory}/assets/icons/notification.png`,
        color: '#2A68BD',
        enableRemoteNotifications: false,
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${rootDirectory}/assets/icons/splash.png`,
        imageWidth: 180,
        backgroundColor: DAY_BACKGROUND,
        dark: {
          image: `${rootDirectory}/assets/icons/splash.png`,
          backgroundColor: NIGHT_BACKGROUND,
        },
      },
    ],
    // The text is English, so a right-to-left system language must not mirror the layout.
    ['expo-localization', { supportsRTL: false }],
    `${rootDirectory}/plugins/withAndroidStorage.cjs`,
  ],
});

export default createAppConfig('.');
