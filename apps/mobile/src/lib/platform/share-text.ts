import { Share } from 'react-native';

export const shareText: ((text: string) => Promise<unknown>) | null = (message) =>
  Share.share({ message });
