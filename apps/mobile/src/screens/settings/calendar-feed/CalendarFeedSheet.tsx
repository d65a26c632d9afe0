import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { createCalendarFile } from '@/lib/calendar-feed/create-calendar-file';
import { useDatabase } from '@/lib/db/DatabaseProvider';
import { showErrorToast } from '@/lib/feedback/error-toast';
import { saveFile } from '@/lib/platform/save-file';
import { useServices } from '@/lib/services/services';
import { useAccount } from '@/lib/sync/useSyncClient';

import { FeedControls } from './FeedControls';

export function CalendarFeedSheet({ onClose }: { onClose: () => void }): ReactNode {
  const account = useAccount();
  const { getBackend } = useServices();
  return (
    <Sheet title="Calendar feed" onClose={onClose}>
      <Text variant="detail" color="quiet">
        Your dated tasks appear as events, with repeats for the next 12 months. Titles and times are
        shared, never notes.
      </Text>
      {account && <FeedControls />}
      {!account && getBackend && (
        <Banner
          tone="accent"
          icon="link-outline"
          title="Sign in to get a private link"
          message="A link keeps your calendar up to date. You can save a file without an account."
        />
      )}
      <RowGroup>
        <SaveFileRow />
      </RowGroup>
    </Sheet>
  );
}

function SaveFileRow(): ReactNode {
  const database = useDatabase();
  const { mutate: saveCalendar, isPending } = useMutation({
    mutationFn: async () => saveFile(await createCalendarFile(database)),
    onError: showErrorToast,
  });
  return (
    <Row
      icon="download-outline"
      label="Save as an .ics file"
      description={isPending ? 'Saving…' : 'A one-off copy, which does not update'}
      indicator={null}
      disabled={isPending}
      onPress={saveCalendar}
    />
  );
}
