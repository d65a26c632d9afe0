import type { Template } from '@fernday/core/records';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import { memo, type ReactNode, useCallback, useEffect, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import { AddItemRow } from '@/components/ui/AddItemRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { NavigationBar } from '@/components/ui/NavigationBar';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { WrappingTextField } from '@/components/ui/WrappingTextField';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { useDiscardConfirmation } from '@/lib/forms/discard-confirmation';
import { goBack } from '@/lib/navigation/go-back';
import { createTemplate } from '@/lib/templates/commands';
import { spacing } from '@/theme/tokens';

import { ItemRows } from './ItemRows';
import {
  appendNewItems,
  getChangedFields,
  type TemplateFormItem,
  type TemplateFormValues,
  toTemplateFields,
  toTemplateFormValues,
  validateTemplateForm,
} from './template-form';
import { TemplateFieldRows } from './TemplateFieldRows';

// The editor renders on each keystroke, and a template can have hundreds of items.
const MemoizedItemRows = memo(ItemRows);

/** Creates a template when `template` is undefined. */
export function TemplateEditor({ template }: { template: Template | undefined }): ReactNode {
  const { runCommand } = useCommandRunner();
  const scrollViewRef = useAnimatedRef<ScrollView>();
  const [initialValues] = useState(() => toTemplateFormValues(template));
  const [isFinished, setIsFinished] = useState(false);

  async function saveTemplate(formValues: TemplateFormValues): Promise<void> {
    const result = await runCommand((transaction) => {
      if (!template) return createTemplate(transaction, toTemplateFields(formValues));
      const patch = { id: template.id, ...getChangedFields(initialValues, formValues) };
      return transaction.updateRecords('template', [patch]);
    }, 'Template saved');
    setIsFinished(result !== null);
  }

  const formik = useFormik({
    initialValues,
    validate: validateTemplateForm,
    onSubmit: saveTemplate,
  });
  const { values, errors, setFieldValue, setValues } = formik;
  const changeItems = useCallback(
    (items: TemplateFormItem[]) => void setFieldValue('items', items),
    [setFieldValue],
  );
  const changeValues = (patch: Partial<TemplateFormValues>): void =>
    void setValues({ ...values, ...patch });
  // A new template starts with a blank name, which is an error only once the user tries to save.
  const isNameErrorVisible = formik.submitCount > 0 || values.name !== initialValues.name;

  function submitForm(): void {
    if (validateTemplateForm(values).name) scrollViewRef.current?.scrollTo({ y: 0 });
    void formik.submitForm();
  }

  const path = `/template/${template?.id ?? 'new'}`;
  // The screen is left from an effect, so that the confirmation is switched off first.
  useDiscardConfirmation({
    editorKey: path,
    unsavedInput: formik.dirty && !isFinished ? values : null,
    reopenEditor: () => router.navigate(path),
    restoreInput: (restoredValues) => void setValues(restoredValues),
  });
  useEffect(() => {
    if (isFinished) router.dismissTo('/templates');
  }, [isFinished]);

  return (
    <Screen>
      <NavigationBar title={template ? 'Edit template' : 'New template'} onClose={goBack}>
        <IconButton
          icon="checkmark"
          variant="accent"
          label="Save"
          disabled={formik.isSubmitting || isFinished}
          onPress={submitForm}
        />
      </NavigationBar>
      <ScreenScrollView ref={scrollViewRef}>
        <Card surface="panel" style={styles.fields}>
          <WrappingTextField
            label="Template name"
            autoFocus={!template}
            value={values.name}
            error={isNameErrorVisible ? errors.name : undefined}
            onChangeText={(name) => changeValues({ name })}
          />
          <TextField
            label="Notes"
            multiline
            scrollEnabled={false}
            value={values.notes}
            error={errors.notes}
            onChangeText={(notes) => changeValues({ notes })}
          />
          <TemplateFieldRows values={values} onChange={changeValues} />
        </Card>
        <Panel title="Items">
          <RowGroup>
            <MemoizedItemRows
              items={values.items}
              scrollViewRef={scrollViewRef}
              onChange={changeItems}
            />
            <AddItemRow
              noun="item"
              value={values.newItemText}
              error={errors.newItemText}
              onChangeText={(newItemText) => changeValues({ newItemText })}
              onSubmit={() => changeValues(appendNewItems(values))}
            />
          </RowGroup>
          <Text variant="detail" color="quiet">
            Each item becomes a sub-task. Open one to give it a time, or a day before or after the
            start.
          </Text>
        </Panel>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md, padding: spacing.md } });
