import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format/quantities';
import type { ImportPreview } from '@/lib/import/preview';
import { spacing } from '@/theme/tokens';

import { IMPORT_SOURCES } from './sources';

type Figure = {
  name: keyof ImportPreview['counts'];
  icon: IconName;
  singular: string;
  plural?: string;
};

const FIGURES: Figure[] = [
  { name: 'done', icon: 'checkmark-circle-outline', singular: 'done', plural: 'done' },
  { name: 'repeating', icon: 'repeat', singular: 'repeating', plural: 'repeating' },
  { name: 'subTasks', icon: 'list-outline', singular: 'sub-task' },
  { name: 'categories', icon: 'folder-outline', singular: 'category', plural: 'categories' },
  { name: 'tags', icon: 'pricetag-outline', singular: 'tag' },
];

function formatHeading({ newTasks, counts }: ImportPreview): string {
  if (newTasks.length > 0) return `${formatCount(newTasks.length, 'task')} to import`;
  return counts.existing > 0 ? 'Nothing new to import' : 'No tasks in this file';
}

export function PreviewSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const { counts, fileName, format } = preview;
  const figures = FIGURES.filter(({ name }) => counts[name] > 0);
  return (
    <Card surface="panel" style={styles.card}>
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {formatHeading(preview)}
        </Text>
        <Text variant="detail" color="quiet">
          {IMPORT_SOURCES[format].name} · {fileName}
        </Text>
      </View>
      {figures.length > 0 && (
        <View style={styles.figures}>
          {figures.map(({ name, icon, singular, plural }) => (
            <View key={name} style={styles.figure}>
              <Icon name={icon} size={18} />
              <Text variant="detail" style={styles.figureText}>
                {formatCount(counts[name], singular, plural)}
              </Text>
            </View>
          ))}
        </View>
      )}
      {counts.existing > 0 && (
        <Text variant="detail">
          {formatCount(counts.existing, 'task')} that you already have will not be added again.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.md },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.sm },
  figure: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  figureText: { flexShrink: 1 },
});
