import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.sengokunote.notebook';
const BACKGROUND_COLOR = { light: '#F6F1E7', dark: '#15130F' };
const HOME_SCREEN_NAME = { en: 'Sengoku Note', ja: '戦国ノート' };

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'The camera is used to take photos for your journal entries.',
    NSPhotoLibraryUsageDescription: 'The photos you choose are added to your journal entries.',
    NSPhotoLibraryAddUsageDescription:
      'The diagrams and photos you choose to save go to your photo library.',
  },
  ja: {
    NSCameraUsageDescription: '記録に添える写真を撮影するために、カメラを使用します。',
    NSPhotoLibraryUsageDescription: '選んだ写真を記録に添えるために、写真ライブラリを使用します。',
    NSPhotoLibraryAddUsageDescription: '書き出した図や記録の写真を、写真ライブラリに保存します。',
  },
};

const config: ExpoConfig = {
  name: 'Sengoku History Notebook',
  slug: 'sengoku-history-notebook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#B0361E',
  icon: './assets/icon.png',
  locales: {
    en: { ios: { CFBundleDisplayName: HOME_SCREEN_NAME.en, ...PERMISSION_TEXTS.en } },
    ja: {
      ios: { CFBundleDisplayName: HOME_SCREEN_NAME.ja, ...PERMISSION_TEXTS.ja },
      android: { app_name: HOME_SCREEN_NAME.ja },
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // The plugins of expo-image-picker and expo-media-library keep the texts that are set here.
    infoPlist: { ...PERMISSION_TEXTS.en },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: BACKGROUND_COLOR.light,
    },
    // The system photo picker needs no permission, and the app draws over no other app.
    blockedPermissions: [
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-font',
    'expo-image',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ja'] }],
    ['expo-media-library', { granularPermissions: [] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: BACKGROUND_COLOR.light,
        dark: { image: './assets/splash-dark.png', backgroundColor: BACKGROUND_COLOR.dark },
      },
    ],
    'expo-sqlite',
    ['react-native-edge-to-edge', { android: { enforceNavigationBarContrast: false } }],
    ['./plugins/withHomeScreenName.ts', { name: HOME_SCREEN_NAME.en }],
    './plugins/withOptionalCamera.ts',
    './plugins/withoutCloudBackup.ts',
  ],
};

export default config;
