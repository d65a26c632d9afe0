import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';

export function ImportRow(): ReactNode {
  return (
    <Row
      icon="enter-outline"
      label="Import tasks"
      description="From another app or a spreadsheet"
      onPress={() => router.push('/import')}
    />
  );
}
