import type { ExpoConfig } from 'expo/config';

const NAVY = '#0f172a';
const TEAL = '#0f766e';

/** Each profile installs beside the others, under its own name and identifier. */
const PROFILES = {
  development: { name: 'Process Server Job (dev)', suffix: '.dev', plainHttp: true },
  preview: { name: 'Process Server Job (preview)', suffix: '.preview', plainHttp: false },
  production: { name: 'Process Server Job', suffix: '', plainHttp: false },
};

const profileName = process.env.APP_PROFILE ?? 'production';
if (!(profileName in PROFILES)) throw new Error(`APP_PROFILE must be one of: ${Object.keys(PROFILES).join(', ')}.`);
const profile = PROFILES[profileName as keyof typeof PROFILES];

const identifier = `${process.env.APP_ID ?? 'com.example.processserverjob'}${profile.suffix}`;
const passkeyDomain = process.env.EXPO_PUBLIC_PASSKEY_DOMAIN;
const cameraReason = 'The camera photographs evidence and reads the barcodes on documents.';

const config: ExpoConfig = {
  name: profile.name,
  slug: 'process-server-job',
  scheme: `processserverjob${profile.suffix}`,
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: NAVY,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: identifier,
    supportsTablet: true,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: profile.plainHttp },
    },
  },
  android: {
    package: identifier,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: TEAL },
    blockedPermissions: ['ACCESS_BACKGROUND_LOCATION', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: process.env.WEB_BASE_URL },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 180, backgroundColor: NAVY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is recorded with each attempt, scan and piece of evidence, and never in the background.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-camera', { cameraPermission: cameraReason, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: cameraReason,
        photosPermission: 'You choose photos to add to a job as evidence, or to send in a chat.',
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    'expo-background-task',
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

export default config;
