import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card } from './Card';

/** A card of `Row`s. Each row draws a divider above itself, and the group clips the first. */
export function RowGroup({ children, style, ...props }: ViewProps): ReactNode {
  return (
    <Card style={[styles.group, style]} {...props}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
