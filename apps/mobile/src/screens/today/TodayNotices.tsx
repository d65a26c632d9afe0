import type { ReactNode } from 'react';

import { ImportOffer } from './ImportOffer';
import { NotificationNotice } from './NotificationNotice';
import { SyncNotice } from './SyncNotice';

/** Problems that need attention, shown above the tasks. */
export function TodayNotices(): ReactNode {
  return (
    <>
      <SyncNotice />
      <NotificationNotice />
    </>
  );
}

/** Offers shown below the empty state. */
export function TodaySuggestions(): ReactNode {
  return <ImportOffer />;
}
