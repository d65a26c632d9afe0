import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Spinner } from '@/components/ui/QueryStatus';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { getErrorMessage } from '@/lib/api/backend-error';
import { useCalendarFeed } from '@/lib/calendar-feed/useCalendarFeed';
import { showDialog } from '@/lib/feedback/dialog';
import { useTimestampFormatter } from '@/lib/format/useTimestampFormatter';

import { NewFeedLink } from './NewFeedLink';

async function confirmLinkChange(verb: 'Replace' | 'Revoke', onConfirm: () => void): Promise<void> {
  const choice = await showDialog({
    title: `${verb} your link?`,
    message: 'Calendars that use the current link will stop updating.',
    choices: [{ value: 'confirm', label: verb, variant: 'danger' }],
  });
  if (choice) onConfirm();
}

export function FeedControls(): ReactNode {
  const formatTimestamp = useTimestampFormatter();
  const { query, isCreating, isRevoking, createLink, revokeLink } = useCalendarFeed();
  if (query.isPending) return <Spinner />;
  if (query.isError) {
    return (
      <Banner
        icon="cloud-offline-outline"
        title="Your link could not be checked"
        message={getErrorMessage(query.error)}
        action={{ label: 'Try again', onPress: () => void query.refetch() }}
      />
    );
  }

  const { createdAt, url } = query.data;
  if (createdAt === null) {
    return (
      <Button
        icon="link-outline"
        label="Create private link"
        isBusy={isCreating}
        onPress={createLink}
      />
    );
  }

  const rowProps = { indicator: null, disabled: isCreating || isRevoking };
  return (
    <>
      {url ? (
        <NewFeedLink url={url} />
      ) : (
        <Banner
          tone="accent"
          icon="checkmark-circle-outline"
          title="Your link is on"
          message={`Created: ${formatTimestamp(createdAt)}. A link is shown only once, so replace it if you need it again.`}
        />
      )}
      <RowGroup>
        <Row
          {...rowProps}
          icon="refresh-outline"
          label="Replace link"
          onPress={() => void confirmLinkChange('Replace', createLink)}
        />
        <Row
          {...rowProps}
          isDestructive
          icon="unlink-outline"
          label="Revoke link"
          onPress={() => void confirmLinkChange('Revoke', revokeLink)}
        />
      </RowGroup>
    </>
  );
}
