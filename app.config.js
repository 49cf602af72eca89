const path = require('node:path');

const { version } = require('./package.json');

// Absolute, because the dev entries reuse this file from their own project roots.
const resolveAsset = (fileName) => path.join(__dirname, 'assets', fileName);

module.exports = {
  name: 'Heirwell',
  slug: 'heirwell',
  scheme: 'heirwell',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: 'com.heirwell.app',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'com.heirwell.app',
    allowBackup: false,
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
    ['expo-secure-store', { configureAndroidBackup: false }],
    'expo-font',
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
};
