import { type ReactNode, useState } from 'react';

import { Row } from '@/components/ui/Row';

import { CalendarFeedSheet } from './calendar-feed/CalendarFeedSheet';

export function CalendarFeedRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="calendar-outline"
        label="Calendar feed"
        description="See your tasks in Apple, Google or Outlook calendars"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CalendarFeedSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
