import { type ReactNode, useState } from 'react';

import { Row } from '@/components/ui/Row';

import { CalendarFeedSheet } from './CalendarFeedSheet';

export function CalendarFeedRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="link-outline"
        label="Calendar feed"
        description="See your tasks in Apple, Google or Outlook calendars"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <CalendarFeedSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
