import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/QueryStatus';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { formatCount } from '@/lib/format/quantities';
import { useImportFlow } from '@/lib/import/useImportFlow';

import { PreviewStep } from './PreviewStep';
import { StartStep } from './StartStep';
import { UndoImportButton } from './UndoImportButton';

export function ImportScreen(): ReactNode {
  return (
    <Screen>
      <NavigationBar title="Import tasks" />
      <CurrentStep />
    </Screen>
  );
}

function CurrentStep(): ReactNode {
  const flow = useImportFlow();
  const { state } = flow;
  const cancelButton = <Button variant="text" label="Cancel" onPress={flow.abortWork} />;

  switch (state.step) {
    case 'start':
      return <StartStep refusal={state.refusal} onChooseFile={() => void flow.chooseFile()} />;
    case 'reading':
      return (
        <ScreenScrollView>
          <EmptyState
            icon="document-text-outline"
            title="Reading your file"
            message={state.fileName}
          />
          <Spinner />
          {cancelButton}
        </ScreenScrollView>
      );
    case 'preview':
      return <PreviewStep state={state} flow={flow} />;
    case 'writing':
      return (
        <ScreenScrollView>
          <EmptyState
            icon="enter-outline"
            title={`Importing ${formatCount(state.taskCount, 'task')}`}
            message="Keep Fernday open. If the import is interrupted, nothing is added."
          />
          <ProgressBar label="Import progress" fraction={state.fraction} />
          {cancelButton}
        </ScreenScrollView>
      );
    case 'done':
      return (
        <ScreenScrollView>
          <EmptyState
            icon="checkmark-done-outline"
            title={`${formatCount(state.taskCount, 'task')} imported`}
            message="Take a look around. You can come back here to undo the import later."
          />
          <Button label="Go to Lists" onPress={() => router.dismissTo('/lists')} />
          {state.taskCount > 0 && (
            <UndoImportButton taskCount={state.taskCount} onUndone={flow.resetFlow} />
          )}
        </ScreenScrollView>
      );
  }
}
