import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Pinpost (dev)',
  slug: 'pinpost',
  scheme: 'pinpost',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  plugins: [['expo-localization', { supportsRTL: false }]],
};

export default config;
