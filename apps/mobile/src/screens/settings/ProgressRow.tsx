import { noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, type RowProps } from '@/components/ui/Row';
import { spacing } from '@/theme/tokens';

/** `fraction` is null while the action is not running. `busyText` describes it while it is. */
type Props = RowProps & { fraction: number | null; busyText: string };

/** A row that starts a long action, and shows its progress. */
export function ProgressRow({ fraction, busyText, ...rowProps }: Props): ReactNode {
  // A disabled row would dim its text and lose the keyboard focus.
  const busyProps = fraction !== null && {
    'aria-busy': true,
    description: busyText,
    onPress: noop,
  };
  return (
    <View>
      <Row {...rowProps} {...busyProps} indicator={null} />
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
