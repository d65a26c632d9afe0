import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';

import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import type { Transaction } from '@/lib/db/transaction';
import type { NameIndex } from '@/lib/labels/resolve-names';
import { spacing } from '@/theme/tokens';

type Props = {
  noun: 'category' | 'tag';
  nameSchema: z.ZodString;
  findOrCreate: (transaction: Transaction, names: string[]) => Promise<NameIndex>;
  onCreate: (id: string) => void;
};

/** Creates a category or tag by name without leaving the picker. */
export function NewLabelField({ noun, nameSchema, findOrCreate, onCreate }: Props): ReactNode {
  const { runCommand } = useCommandRunner();
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();

  async function createLabel(): Promise<void> {
    const parsed = nameSchema.safeParse(name);
    setError(parsed.error?.issues[0]?.message);
    if (!parsed.success) return;

    const result = await runCommand((transaction) => findOrCreate(transaction, [parsed.data]));
    const id = result?.value.get(parsed.data);
    if (id === undefined) return;
    setName('');
    onCreate(id);
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <TextField
          label={`New ${noun}`}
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
