import type { ReactNode } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScreenScrollView } from '@/components/ui/Screen';
import { formatCount } from '@/lib/format/quantities';
import type { ImportFlow, PreviewState } from '@/lib/import/useImportFlow';

import { DateOrderQuestion } from './DateOrderQuestion';
import { NoticePanel } from './NoticePanel';
import { PreviewSummary } from './PreviewSummary';
import { SampleTask } from './SampleTask';

type Props = { state: PreviewState; flow: ImportFlow };

const SAMPLE_TASK_COUNT = 5;
/** The button does not scroll, so larger text would leave no room for the preview. */
const MAX_BUTTON_TEXT_SCALE = 2;

export function PreviewStep({ state, flow }: Props): ReactNode {
  const { file, preview, dateOrder } = state;
  const { fileName, newTasks, noticeGroups, ambiguousDate } = preview;
  const needsAnswer = ambiguousDate !== null && dateOrder === undefined;
  const hasNewTasks = newTasks.length > 0;
  return (
    <>
      <ScreenScrollView>
        <PreviewSummary preview={preview} />
        {ambiguousDate && (
          <DateOrderQuestion
            date={ambiguousDate}
            answer={dateOrder}
            onAnswer={(order) => void flow.readFile(file, order)}
          />
        )}
        <NoticePanel title="Skipped" groups={noticeGroups.skipped} fileName={fileName} />
        {hasNewTasks && (
          <Panel title={newTasks.length > SAMPLE_TASK_COUNT ? 'The first few' : 'Tasks'}>
            <RowGroup>
              {newTasks.slice(0, SAMPLE_TASK_COUNT).map(({ id, task }) => (
                <SampleTask key={id} task={task} />
              ))}
            </RowGroup>
          </Panel>
        )}
        {hasNewTasks && (
          <NoticePanel title="Adjusted to fit" groups={noticeGroups.adjusted} fileName={fileName} />
        )}
        <Button
          variant="secondary"
          label="Choose another file"
          onPress={() => void flow.chooseFile()}
        />
      </ScreenScrollView>
      {hasNewTasks && (
        <ActionBar>
          <Button
            label={
              needsAnswer
                ? 'Answer the date question first'
                : `Import ${formatCount(newTasks.length, 'task')}`
            }
            maxScale={MAX_BUTTON_TEXT_SCALE}
            disabled={needsAnswer}
            onPress={() => void flow.confirmImport(state)}
          />
        </ActionBar>
      )}
    </>
  );
}
