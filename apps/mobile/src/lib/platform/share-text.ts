import { Share } from 'react-native';

import { runWithSystemScreen } from './system-screen';

export const shareText: ((text: string) => Promise<unknown>) | null = (message) =>
  runWithSystemScreen(() => Share.share({ message }));
