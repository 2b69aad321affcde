// How Expo builds the website and the phone apps. docs/phone-apps.md lists the build settings read here.
import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'com.example.cloudphone';
const APP_BUILD = process.env.APP_BUILD ?? '1';
const allowHttp = process.env.APP_ALLOW_HTTP === 'true';
const BLUE = '#0057FF';
const MICROPHONE = 'The microphone carries your voice during calls.';

const permissions = (...names: string[]) => names.map((name) => `android.permission.${name}`);

/** expo-task-manager, which only Android uses, would add background fetch. */
const withCallModesOnly: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    plist.modResults.UIBackgroundModes = ['audio', 'voip'];
    return plist;
  });

export default withCallModesOnly({
  name: 'Cloud Phone System',
  slug: 'cloud-phone-system',
  version,
  scheme: 'cloudphone',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  web: { bundler: 'metro', output: 'single' },
  // Expo would put the website's prefix on a phone's asset paths too.
  experiments: { baseUrl: process.env.WEBSITE_PATH },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: APP_BUILD,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: allowHttp ? { NSAllowsArbitraryLoads: true } : { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'Your phone system may be on this network.',
    },
  },
  android: {
    package: APP_ID,
    versionCode: Number(APP_BUILD),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: BLUE },
    // The stored cache holds customers' calls and texts.
    allowBackup: false,
    permissions: permissions(
      'ACCESS_NETWORK_STATE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'FOREGROUND_SERVICE_PHONE_CALL',
      'MANAGE_OWN_CALLS',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'WAKE_LOCK',
    ),
    // Expo's template and the libraries ask for these, and nothing here uses them.
    blockedPermissions: permissions('CAMERA', 'SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'),
  },
  plugins: [
    [
      'expo-build-properties',
      { ios: { deploymentTarget: '16.0' }, android: { minSdkVersion: 26, usesCleartextTraffic: allowHttp } },
    ],
    [
      'expo-callkit-telecom',
      // The server ends a ring after 60 s and an unanswered call of ours sooner than this. These only back it up.
      { microphonePermission: MICROPHONE, cameraPermission: false, incomingCallTimeout: 60, outgoingCallTimeout: 300 },
    ],
    ['expo-av', { microphonePermission: MICROPHONE }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BLUE, defaultChannel: 'notices' }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 120,
        backgroundColor: '#F8FAFF',
        dark: { backgroundColor: '#0D0F14' },
      },
    ],
  ],
});
