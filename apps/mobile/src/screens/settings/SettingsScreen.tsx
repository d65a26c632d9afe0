import type { ReactNode } from 'react';

import { HeaderCard } from '@/components/ui/HeaderCard';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';

import { AboutPanel } from './AboutPanel';
import { AccountCard } from './account/AccountCard';
import { AccountPanel } from './account/AccountPanel';
import { SyncPanel } from './account/SyncPanel';
import { DataPanel } from './data/DataPanel';
import { AppearancePanel } from './preferences/AppearancePanel';
import { PlanningPanel } from './preferences/PlanningPanel';
import { PrivacyPanel } from './preferences/PrivacyPanel';
import { RemindersPanel } from './preferences/RemindersPanel';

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
        <PrivacyPanel />
        <DataPanel />
        <AccountPanel />
        <AboutPanel />
      </ScreenScrollView>
    </Screen>
  );
}
