import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Fernday',
  slug: 'fernday',
  scheme: 'fernday',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.fernday', supportsTablet: true },
  android: { package: 'app.fernday' },
  web: { output: 'single' },
  plugins: ['expo-router', 'expo-sqlite', 'expo-font', 'expo-localization'],
};

export default config;
