import { useState } from 'react';
import type { z } from 'zod';

import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import type { Transaction } from '@/lib/db/transaction';
import type { NameIndex } from '@/lib/labels/resolve-names';

type Options = {
  nameSchema: z.ZodString;
  findOrCreate: (transaction: Transaction, names: string[]) => Promise<NameIndex>;
  onCreate: (id: string) => void;
};

export type NewLabelForm = {
  name: string;
  error: string | undefined;
  setName: (name: string) => void;
  /** Resolves with false when the name is invalid or the write fails. */
  createLabel: () => Promise<boolean>;
};

/** Creates a category or tag by name without leaving the picker. */
export function useNewLabel({ nameSchema, findOrCreate, onCreate }: Options): NewLabelForm {
  const { runCommand } = useCommandRunner();
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();

  async function createLabel(): Promise<boolean> {
    const parsed = nameSchema.safeParse(name);
    setError(parsed.error?.issues[0]?.message);
    if (!parsed.success) return false;

    const result = await runCommand((transaction) => findOrCreate(transaction, [parsed.data]));
    const id = result?.value.get(parsed.data);
    if (id === undefined) return false;
    setName('');
    onCreate(id);
    return true;
  }

  return { name, error, setName, createLabel };
}
