import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { FieldError } from './FieldError';
import { Text } from './Text';

type Props = { title: string; hint?: string; error?: string; children: ReactNode };

/** Related controls of a form, with one title above them and one message below. */
export function FieldGroup({ title, hint, error, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={3} variant="label" color="quiet">
        {title}
      </Text>
      {children}
      <FieldError message={error} />
      {hint !== undefined && (
        <Text variant="detail" color="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.sm, paddingTop: spacing.xs } });
