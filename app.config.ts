import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.pinpost.mobile';

const config: ExpoConfig = {
  name: 'Pinpost',
  slug: 'pinpost',
  scheme: 'pinpost',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  ios: { bundleIdentifier: APP_ID },
  android: { package: APP_ID },
};

export default config;
