import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLiveQuery } from '@/lib/db/useLiveQuery';
import { formatRelativeDate } from '@/lib/format/dates';
import { formatCount } from '@/lib/format/quantities';
import { getLastImport } from '@/lib/import/last-import';
import { useToday } from '@/lib/time/current-time';

import { ExportHelp } from './ExportHelp';
import { UndoImportButton } from './UndoImportButton';

type Props = { refusal?: string; onChooseFile: () => void };

export function StartStep({ refusal, onChooseFile }: Props): ReactNode {
  return (
    <ScreenScrollView>
      {refusal !== undefined && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="That file cannot be imported"
          message={refusal}
        />
      )}
      <Panel title="Bring your tasks with you">
        <Text variant="detail" color="quiet">
          Choose a file exported from another app. It is read on this device, and you see a preview
          before anything is added.
        </Text>
        <Button icon="document-outline" label="Choose a file" onPress={onChooseFile} />
      </Panel>
      <LastImportPanel />
      <ExportHelp />
    </ScreenScrollView>
  );
}

function LastImportPanel(): ReactNode {
  const today = useToday();
  const { data: summary } = useLiveQuery({
    queryKey: ['lastImport'],
    tables: ['deviceState'],
    query: getLastImport,
  });
  if (!summary) return null;

  const { fileName, taskCount, importedOn } = summary;
  return (
    <Panel title="Last import">
      <RowGroup>
        <Row
          icon="document-text-outline"
          label={fileName}
          description={`${formatCount(taskCount, 'task')} · ${formatRelativeDate(importedOn, today)}`}
        />
      </RowGroup>
      <UndoImportButton taskCount={taskCount} />
    </Panel>
  );
}
