import { getEndMin } from '@fernday/core/planner';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MetadataLine } from '@/components/tasks/MetadataLine';
import { Text } from '@/components/ui/Text';
import { formatMinute } from '@/lib/calendar/labels';
import { formatDuration } from '@/lib/format/quantities';
import type { FixedEntry, TimelineEntry } from '@/lib/planner/preview';
import type { PlanActions } from '@/lib/planner/useDayPlan';
import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';
import { useTitleLineCount } from '@/theme/useTitleLineCount';

import { PlanTaskCard } from './PlanTaskCard';

type Props = { entries: readonly TimelineEntry[]; actions: PlanActions };

/** Above this text size, each time is drawn over its entry and not beside it. */
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;
const CHARACTER_WIDTH = 8;
/** "22:00" or "10:00 PM". */
const TIME_COLUMN_WIDTH = formatMinute(22 * 60).length * CHARACTER_WIDTH + spacing.xs;

function getEntryKey(entry: TimelineEntry): string {
  if (entry.kind === 'free') return `free/${entry.startMin}`;
  return entry.kind === 'planned' ? entry.task.id : entry.item.key;
}

export function Timeline({ entries, actions }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="list" aria-label="Timeline" style={styles.timeline}>
      {entries.map((entry) => (
        <View key={getEntryKey(entry)} role="listitem" style={styles.row}>
          <View style={styles.timeColumn}>
            <Text variant="label" color={entry.kind === 'planned' ? 'accent' : 'quiet'}>
              {formatMinute(Math.max(entry.startMin, 0))}
            </Text>
            <View style={[styles.rail, entry.kind === 'planned' && styles.plannedRail]} />
          </View>
          <View style={styles.content}>
            {entry.kind === 'planned' && <PlanTaskCard task={entry.task} actions={actions} />}
            {entry.kind === 'fixed' && <FixedBlock entry={entry} />}
            {entry.kind === 'free' && (
              <View style={[styles.block, styles.freeBlock]}>
                <Text variant="detail" color="quiet">
                  {formatDuration(entry.durationMin)} free
                </Text>
              </View>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

function FixedBlock({ entry }: { entry: FixedEntry }): ReactNode {
  const styles = useStyles();
  const titleLineCount = useTitleLineCount();
  const text = `Fixed, until ${formatMinute(getEndMin(entry))}`;
  return (
    <View accessible style={[styles.block, styles.fixedBlock]}>
      <Text color="quiet" numberOfLines={titleLineCount}>
        {entry.item.title}
      </Text>
      <MetadataLine items={[{ icon: 'lock-closed-outline', text, description: text }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => {
  const isStacked = fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return {
    timeline: { gap: spacing.sm },
    row: { flexDirection: isStacked ? 'column' : 'row', columnGap: spacing.sm },
    timeColumn: isStacked
      ? {}
      : {
          width: TIME_COLUMN_WIDTH * fontScale,
          alignItems: 'center',
          gap: spacing.xs,
          paddingTop: spacing.sm,
        },
    rail: { flexGrow: 1, width: 2, borderRadius: radius.pill, backgroundColor: colors.line },
    plannedRail: { backgroundColor: colors.accent },
    content: isStacked ? {} : { flex: 1 },
    block: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
      borderWidth: 1,
      borderRadius: radius.lg,
    },
    fixedBlock: { borderColor: colors.line, backgroundColor: colors.panel },
    freeBlock: { borderStyle: 'dashed', borderColor: colors.outline },
  };
});
