import { type ReactNode, useEffect } from 'react';

import { announceMessage } from '@/lib/platform/announce';

import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    if (message !== undefined) announceMessage(message);
  }, [message]);

  if (message === undefined) return null;
  return (
    <Text variant="label" color="danger">
      {message}
    </Text>
  );
}
