import { openSettings } from 'expo-linking';

export const openAppSettings: (() => Promise<void>) | null = openSettings;
