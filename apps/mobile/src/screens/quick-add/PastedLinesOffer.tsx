import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/format/quantities';
import { type DraftUpdate, setDraftText } from '@/lib/quick-add/draft';
import { spacing } from '@/theme/tokens';

type Props = { lines: string[]; onAccept: () => void; onChange: (update: DraftUpdate) => void };

export function PastedLinesOffer({ lines, onAccept, onChange }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View>
        <Text variant="bodyStrong">Add one task per line?</Text>
        <Text variant="detail" color="quiet">
          Each line keeps its own date. The chips below apply to all of them.
        </Text>
      </View>
      <View style={styles.actions}>
        <Button label={`Add ${formatCount(lines.length, 'task')}`} onPress={onAccept} />
        <Button
          label="Keep as one"
          variant="text"
          onPress={() => onChange((draft) => setDraftText(draft, lines.join(' ')))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
