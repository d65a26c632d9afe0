import type { Template } from '@fernday/core/records';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { QueryStatus } from '@/components/ui/QueryStatus';
import { Screen, useScrollEndPadding } from '@/components/ui/Screen';
import { ListCell } from '@/lib/platform/ListCell';
import { useTemplates } from '@/lib/templates/useTemplates';
import { PAGE_GUTTER, spacing } from '@/theme/tokens';

import { StartersPanel } from './StartersPanel';
import { TemplateCard } from './TemplateCard';
import { UseTemplateSheet } from './UseTemplateSheet';

export function TemplatesScreen(): ReactNode {
  const query = useTemplates();
  const [templateInUse, setTemplateInUse] = useState<Template | null>(null);
  const paddingBottom = useScrollEndPadding();

  return (
    <Screen>
      <NavigationBar title="Templates">
        <IconButton
          icon="add"
          variant="accent"
          label="New template"
          onPress={() => router.navigate('/template/new')}
        />
      </NavigationBar>
      {query.data ? (
        <FlashList
          data={query.data}
          CellRendererComponent={ListCell}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <View style={styles.item}>
              <TemplateCard template={item} onUse={() => setTemplateInUse(item)} />
            </View>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="albums-outline"
              title="No templates yet"
              message="Open any task and choose “Save as template” to reuse it with its sub-tasks, or add a starter."
            />
          }
          ListFooterComponent={<StartersPanel templates={query.data} />}
          ListFooterComponentStyle={styles.footer}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ padding: PAGE_GUTTER, paddingBottom }}
        />
      ) : (
        <QueryStatus query={query} />
      )}
      {templateInUse && (
        <UseTemplateSheet template={templateInUse} onClose={() => setTemplateInUse(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.xs },
});
