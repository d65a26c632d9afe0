import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactNode {
  return (
    <MessageScreen
      icon="compass-outline"
      title="There is no such page"
      message="The link may be mistyped or out of date."
      action={{ label: 'Go to Today', onPress: () => router.replace('/') }}
    />
  );
}
