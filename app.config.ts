// How Expo builds the app.
import type { ExpoConfig } from 'expo/config';

export default {
  name: 'Cloud Phone System',
  slug: 'cloud-phone-system',
  scheme: 'cloudphone',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  web: { bundler: 'metro', output: 'single' },
  experiments: { baseUrl: '/app' },
} satisfies ExpoConfig;
