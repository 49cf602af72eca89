const path = require('node:path');

const { version } = require('./package.json');

// Absolute, because the dev entries reuse this file from their own project roots.
const resolveAsset = (fileName) => path.join(__dirname, 'assets', fileName);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const googleClientId = process.env.GOOGLE_CLIENT_ID;
const facebookAppId = process.env.FACEBOOK_APP_ID;

if (process.env.NODE_ENV === 'production' && !apiUrl) {
  throw new Error('A release build requires EXPO_PUBLIC_API_URL.');
}

// Google returns to /auth/redirect on the API's host, which the app claims as a verified link.
if (googleClientId && !apiUrl?.startsWith('https://')) {
  throw new Error('GOOGLE_CLIENT_ID requires EXPO_PUBLIC_API_URL to be an https:// URL.');
}
const appLinkHosts = googleClientId ? [new URL(apiUrl).hostname] : [];

// expo-notifications adds these through its launcher badge library. The app sets no badge.
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

module.exports = {
  name: 'Heirwell',
  slug: 'heirwell',
  scheme: facebookAppId ? ['heirwell', `fb${facebookAppId}`] : 'heirwell',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: 'com.heirwell.app',
    supportsTablet: true,
    associatedDomains: appLinkHosts.flatMap((host) => [
      `applinks:${host}`,
      `webcredentials:${host}`,
    ]),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'com.heirwell.app',
    allowBackup: false,
    // DETECT_SCREEN_CAPTURE has to stay: expo-screen-capture uses it at launch on Android 14.
    blockedPermissions: [
      ...BADGE_PERMISSIONS,
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, path: '/auth/redirect' }],
    })),
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('monochrome-icon.png'),
      backgroundColor: '#1B4A86',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: resolveAsset('splash-icon.png'),
        imageWidth: 120,
        backgroundColor: '#143A69',
        dark: { image: resolveAsset('splash-icon-dark.png'), backgroundColor: '#0B0908' },
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Heirwell uses Face ID to unlock your plan.' },
    ],
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-notifications',
      {
        icon: resolveAsset('notification-icon.png'),
        color: '#1B4A86',
        defaultChannel: 'reminders',
      },
    ],
    'expo-font',
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    path.join(__dirname, 'plugins', 'withAsyncStorageSize.js'),
  ],
  extra: { apiUrl, googleClientId, facebookAppId },
};
