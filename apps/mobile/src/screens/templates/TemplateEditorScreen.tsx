import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { useTemplates } from '@/lib/templates/useTemplates';

import { TemplateEditor } from './TemplateEditor';

export function TemplateEditorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTemplates();
  const template = query.data?.find((candidate) => candidate.id === id);
  if (template || id === 'new') return <TemplateEditor key={id} template={template} />;

  return (
    <Screen>
      <NavigationBar title="Edit template" />
      <ScreenScrollView>
        {query.data ? (
          <EmptyState
            icon="help-circle-outline"
            title="This template is not here"
            message="It may have been deleted, or may not have synced to this device yet."
          />
        ) : (
          <QueryStatus query={query} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
