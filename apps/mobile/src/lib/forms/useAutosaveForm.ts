import type { Entity, Envelope } from '@fernday/core/records';
import { isEqual, pick, union, without } from 'es-toolkit';
import { type FormikErrors, useFormik } from 'formik';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { z } from 'zod';

import { useCommandRunner } from '@/lib/commands/useCommandRunner';

import { getFormErrors } from './form-errors';

type Options<Values> = {
  entity: Entity;
  /** The stored record, from a live query. Key the component by its id. */
  record: Envelope & NoInfer<Values>;
  schema: z.ZodType<Values> & { shape: Record<keyof NoInfer<Values>, z.ZodType> };
  /** Called by `submitForm` once every field is valid and stored. */
  onSubmit: () => void;
};

export type AutosaveForm<Values> = {
  values: Values;
  errors: FormikErrors<Values>;
  /** True while an edit is invalid or its write has failed. */
  hasUnsavedEdits: boolean;
  /** The values of the fields that have such an edit. */
  unsavedValues: Partial<Values>;
  /** Shows `value` in the field, and writes `valueToSave` if it is valid. */
  editField<Field extends keyof Values & string>(
    field: Field,
    value: Values[Field],
    valueToSave?: Values[Field],
  ): void;
  editFields(values: Partial<Values>): void;
  discardUnsavedEdits(): void;
  submitForm(): Promise<void>;
};

/** `savedAt` is the record's `updatedAt` after the edit was written, and Infinity until then. */
type FieldEdit = { value: unknown; savedAt: number };

/**
 * A Formik form over one record that writes each field as it changes. There is no debounce, because
 * a reload or a killed process gives no chance to flush one.
 *
 * A field follows `record`, except while its latest edit is unsaved or no older than `record`.
 */
export function useAutosaveForm<Values extends Record<string, unknown>>(
  options: Options<Values>,
): AutosaveForm<Values> {
  type Field = keyof Values & string;

  const { entity, record, schema, onSubmit } = options;
  const { runCommand } = useCommandRunner();
  const fields = Object.keys(schema.shape) as Field[];
  const storedValues = pick(record, fields) as Values;
  const latestEdits = useRef(new Map<Field, FieldEdit>());
  const latestValidValues = useRef(new Map<Field, unknown>());
  const [unsavedFields, setUnsavedFields] = useState<Field[]>([]);

  async function saveField(field: Field, value: unknown): Promise<boolean> {
    const edit = { value, savedAt: Infinity };
    latestEdits.current.set(field, edit);
    const parsed = schema.shape[field].safeParse(value);
    if (parsed.success) {
      setUnsavedFields((current) => without(current, field));
      latestValidValues.current.set(field, parsed.data);
      const result = await runCommand(async (transaction) => {
        // Reading the value here makes the first write of a backlog store the newest text.
        const patch = { id: record.id, [field]: latestValidValues.current.get(field) };
        await transaction.updateRecords(entity, [patch]);
        return transaction.getRecord(entity, record.id);
      });
      if (result?.value) {
        edit.savedAt = result.value.updatedAt;
        return true;
      }
    }
    if (latestEdits.current.get(field) === edit) {
      setUnsavedFields((current) => union(current, [field]));
    }
    return false;
  }

  async function retryUnsavedEdits(): Promise<boolean> {
    const edits = [...latestEdits.current].filter(([field]) => unsavedFields.includes(field));
    const results = await Promise.all(edits.map(([field, { value }]) => saveField(field, value)));
    return results.every(Boolean);
  }

  const formik = useFormik<Values>({
    initialValues: storedValues,
    validate: (values) => getFormErrors(schema, values),
    async onSubmit() {
      if (await retryUnsavedEdits()) onSubmit();
    },
  });

  const applyStoredValues = useEffectEvent(() => {
    const followingFields = fields.filter(
      (field) => record.updatedAt > (latestEdits.current.get(field)?.savedAt ?? -Infinity),
    );
    const values = { ...formik.values, ...pick(storedValues, followingFields) };
    if (!isEqual(values, formik.values)) void formik.setValues(values);
  });
  // A layout effect, so that no keystroke arrives between reading and replacing the values.
  useLayoutEffect(() => applyStoredValues(), [record]);

  const retryOnUnmount = useEffectEvent(retryUnsavedEdits);
  useEffect(() => () => void retryOnUnmount(), []);

  return {
    values: formik.values,
    errors: formik.errors,
    hasUnsavedEdits: unsavedFields.length > 0,
    unsavedValues: pick(formik.values, unsavedFields) as Partial<Values>,
    editField(field, value, valueToSave = value) {
      void formik.setFieldValue(field, value);
      void saveField(field, valueToSave);
    },
    editFields(values) {
      void formik.setValues({ ...formik.values, ...values });
      for (const [field, value] of Object.entries(values)) void saveField(field, value);
    },
    discardUnsavedEdits() {
      latestEdits.current.clear();
      setUnsavedFields([]);
      formik.resetForm({ values: storedValues });
    },
    submitForm: formik.submitForm,
  };
}
