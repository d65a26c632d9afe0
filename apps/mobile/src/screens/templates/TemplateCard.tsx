import type { Category, Template } from '@fernday/core/records';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MetadataLine } from '@/components/tasks/MetadataLine';
import {
  getCategoryItem,
  getPriorityItem,
  type MetadataItem,
} from '@/components/tasks/task-metadata';
import { openMenu } from '@/components/tasks/task-sheets';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/Menu';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCategories } from '@/lib/categories/useCategories';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { formatCount } from '@/lib/format/quantities';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

type Props = { template: Template; onUse: () => void };

const PREVIEW_ITEM_COUNT = 8;

export function TemplateCard({ template, onUse }: Props): ReactNode {
  const styles = useStyles();
  const { runCommand } = useCommandRunner();
  const metadata = getTemplateMetadata(template, useCategories());
  const { id, name, items } = template;
  const previewTitles = items.slice(0, PREVIEW_ITEM_COUNT).map(({ title }) => title);

  const openEditor = (): void => router.navigate(`/template/${id}`);
  const deleteTemplate = (): void =>
    void runCommand(
      (transaction) => transaction.deleteRecords('template', [id]),
      'Template deleted',
    );
  const menuItems: MenuItem[] = [
    { label: 'Edit', icon: 'create-outline', onPress: openEditor },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteTemplate },
  ];

  return (
    <Card style={styles.card}>
      <Touchable
        label={[`Edit ${name}`, ...metadata.map(({ description }) => description)].join(', ')}
        onPress={openEditor}
        style={styles.body}
      >
        <Text variant="bodyStrong">{name}</Text>
        {items.length > 0 && (
          <Text variant="detail" color="quiet" numberOfLines={1}>
            {previewTitles.join(' · ')}
          </Text>
        )}
        <MetadataLine items={metadata} />
      </Touchable>
      <View style={styles.actions}>
        <Button label="Use" accessibleName={`Use ${name}`} variant="secondary" onPress={onUse} />
        <IconButton
          icon="ellipsis-vertical"
          iconSize={18}
          color="quiet"
          label={`Actions for ${name}`}
          onPress={() => openMenu(name, menuItems)}
        />
      </View>
    </Card>
  );
}

function getTemplateMetadata(template: Template, categories: readonly Category[]): MetadataItem[] {
  const itemCountText = formatCount(template.items.length, 'item');
  const category = categories.find(({ id }) => id === template.categoryId);
  return compact<MetadataItem | null | undefined>([
    { icon: 'list-outline', text: itemCountText, description: itemCountText },
    getPriorityItem(template.priority),
    category && getCategoryItem(category),
  ]);
}

const useStyles = createStyles(({ fontScale }) => ({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  body: { flexGrow: 1, flexShrink: 1, flexBasis: 160 * fontScale, gap: 2, padding: spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
}));
