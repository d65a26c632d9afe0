import { modelName, osName } from 'expo-device';

/** Names this device in the list of signed-in devices. The name that its owner gave it stays private. */
export const DEVICE_NAME = modelName ?? `${osName} device`;
