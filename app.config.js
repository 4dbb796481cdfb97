const { version } = require('./package.json');

const APPLICATION_ID = 'app.enoughly';
const CAMERA_PERMISSION =
  'Enoughly uses the camera only when you add a private photo to a routine log.';

module.exports = {
  name: 'Enoughly',
  slug: 'enoughly',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  // Google's OAuth redirect is <applicationId>:/oauthredirect.
  scheme: APPLICATION_ID,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#FFE3C3',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    './plugins/withAsyncStorageSize',
    './plugins/withPhotoBackupExclusion',
    './plugins/withReleaseSourceMap',
    './plugins/withoutPushEntitlement',
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FFF1E0',
        dark: { backgroundColor: '#211B2E' },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Enoughly sees only the photos you choose to add to a routine log.',
        microphonePermission: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Enoughly uses Face ID so that only you can open it.' },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#F2A33C' }],
    'expo-secure-store',
    // The text is English, so the layout stays left to right in every locale.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
  ],
  extra: {
    googleClientIds: {
      ios: process.env.GOOGLE_IOS_CLIENT_ID,
      android: process.env.GOOGLE_ANDROID_CLIENT_ID,
    },
  },
};
