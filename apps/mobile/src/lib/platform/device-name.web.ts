import { osName } from 'expo-device';

export const DEVICE_NAME = osName ? `Browser on ${osName}` : 'Browser';
