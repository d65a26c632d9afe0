import type { ImportNotice } from '@fernday/core/import';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format/quantities';
import type { NoticeGroup } from '@/lib/import/preview';
import { spacing } from '@/theme/tokens';

type Props = { title: string; groups: NoticeGroup[]; fileName: string };

const INITIAL_NOTICE_COUNT = 3;
const NOTICE_PAGE_SIZE = 50;

export function NoticePanel({ title, groups, fileName }: Props): ReactNode {
  if (groups.length === 0) return null;
  return (
    <Panel title={title}>
      {groups.map((group) => (
        <NoticeCard key={group.reason} group={group} fileName={fileName} />
      ))}
    </Panel>
  );
}

function formatNotice(notice: ImportNotice, pickedFileName: string): string {
  const archiveEntry = notice.fileName !== pickedFileName && notice.fileName;
  return (
    compact([archiveEntry, notice.line && `Line ${notice.line}`, notice.title]).join(' · ') ||
    'Untitled'
  );
}

function NoticeCard({ group, fileName }: { group: NoticeGroup; fileName: string }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_NOTICE_COUNT);
  const hiddenCount = group.notices.length - visibleCount;
  return (
    <Card style={styles.card}>
      <Text variant="detail">{group.reason}</Text>
      {group.notices.slice(0, visibleCount).map((notice, index) => (
        <Text key={index} variant="label" color="quiet" numberOfLines={2}>
          {formatNotice(notice, fileName)}
        </Text>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={`Show more (${formatCount(hiddenCount, 'other')})`}
          onPress={() => setVisibleCount(visibleCount + NOTICE_PAGE_SIZE)}
          style={styles.moreButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.xs },
  moreButton: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginBottom: -spacing.sm },
});
