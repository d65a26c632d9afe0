import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/theme/tokens';

import type { NewLabelForm } from './useNewLabel';

type Props = { noun: 'category' | 'tag'; form: NewLabelForm };

export function NewLabelField({ noun, form }: Props): ReactNode {
  const { name, error, setName, createLabel } = form;
  return (
    <View style={styles.container}>
      <DiscardGuard hasUnsavedEdits={name.trim() !== ''} />
      <View style={styles.row}>
        <TextField
          label={`New ${noun}`}
          aria-invalid={error !== undefined}
          value={name}
          onChangeText={setName}
          onSubmitEditing={createLabel}
          returnKeyType="done"
          containerStyle={styles.field}
        />
        <IconButton icon="add" variant="accent" label={`Create ${noun}`} onPress={createLabel} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
});
