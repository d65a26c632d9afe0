import type { ReactNode } from 'react';

import { HeaderCard } from '@/components/ui/HeaderCard';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

import { AccountCard } from './AccountCard';
import { AccountPanel } from './AccountPanel';
import { AppearancePanel } from './AppearancePanel';
import { BackupPanel } from './BackupPanel';
import { CalendarFeedRow } from './CalendarFeedRow';
import { ExportRows } from './ExportRows';
import { ImportRow } from './ImportRow';
import { PlanningPanel } from './PlanningPanel';
import { PrivacyPanel } from './PrivacyPanel';
import { RemindersPanel } from './RemindersPanel';
import { SyncPanel } from './SyncPanel';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenScrollView>
        <HeaderCard title="Settings" />
        <AccountCard />
        <SyncPanel />
        <AppearancePanel />
        <PlanningPanel />
        <RemindersPanel />
        <BackupPanel />
        <Panel title="Import and export">
          <RowGroup>
            <ImportRow />
            <ExportRows />
            <CalendarFeedRow />
          </RowGroup>
        </Panel>
        <PrivacyPanel />
        <AccountPanel />
      </ScreenScrollView>
    </Screen>
  );
}
