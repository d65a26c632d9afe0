import { type ReactNode, useEffect, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { focusInput } from '@/lib/platform/focus-input';
import { getSubmitOnEnterProps } from '@/lib/platform/submit-on-enter';
import { setDraftText } from '@/lib/quick-add/draft';
import { updateDraft } from '@/lib/quick-add/draft-store';
import { createStyles } from '@/theme/create-styles';
import { MIN_TARGET_SIZE, spacing } from '@/theme/tokens';

type Props = {
  text: string;
  error: string | undefined;
  /** Each increase focuses the field. */
  focusRequestCount: number;
  onEnter: () => void;
  onSavePress: () => void;
};

const FRAME_PADDING = 5;
const MAX_INPUT_HEIGHT = 140;
/** Enough for two lines of the largest text. */
const MAX_HEIGHT_SCALE = 1.4;

export function TitleField(props: Props): ReactNode {
  const { text, error, focusRequestCount, onEnter, onSavePress } = props;
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (inputRef.current) focusInput(inputRef.current);
  }, [focusRequestCount]);

  return (
    <View style={styles.container}>
      <View style={[styles.frame, error !== undefined && styles.invalid]}>
        <TextField
          ref={inputRef}
          label="Task title"
          appearance="plain"
          placeholder="e.g. Dentist Friday 3pm"
          aria-invalid={error !== undefined}
          autoFocus
          // A single-line input would drop the line breaks of pasted text.
          multiline
          returnKeyType="send"
          value={text}
          onChangeText={(nextText) => updateDraft((draft) => setDraftText(draft, nextText))}
          {...getSubmitOnEnterProps(onEnter)}
          containerStyle={styles.field}
          style={styles.input}
        />
        <IconButton icon="arrow-up" variant="accent" label="Save task" onPress={onSavePress} />
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStyles(({ colors, fontScale }) => ({
  container: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: FRAME_PADDING,
    paddingLeft: spacing.lg,
    borderRadius: MIN_TARGET_SIZE / 2 + FRAME_PADDING,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  field: { flex: 1 },
  input: { maxHeight: MAX_INPUT_HEIGHT * Math.min(fontScale, MAX_HEIGHT_SCALE) },
}));
