import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';

import { ExportRows } from './ExportRows';
import { RestoreRows } from './RestoreRows';
import { CalendarFeedRow } from '../calendar-feed/CalendarFeedRow';

export function DataPanel(): ReactNode {
  return (
    <Panel title="Your data">
      <RowGroup>
        <Row
          icon="enter-outline"
          label="Import tasks"
          description="From another app or a spreadsheet"
          onPress={() => router.navigate('/import')}
        />
        <RestoreRows />
      </RowGroup>
      <RowGroup>
        <ExportRows />
        <CalendarFeedRow />
      </RowGroup>
    </Panel>
  );
}
