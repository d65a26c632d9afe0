import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, type RowProps } from '@/components/ui/Row';
import { spacing } from '@/theme/tokens';

/** `fraction` is null while the action is not running. */
type Props = RowProps & { fraction: number | null };

/** A row that starts a long action, and shows its progress. */
export function ProgressRow({ fraction, ...rowProps }: Props): ReactNode {
  return (
    <View>
      <Row {...rowProps} indicator={null} disabled={fraction !== null} />
      {fraction !== null && (
        <View style={styles.progress}>
          <ProgressBar label={rowProps.label} fraction={fraction} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
