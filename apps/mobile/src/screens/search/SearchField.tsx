import { type ReactNode, useRef } from 'react';
import { type TextInput, View } from 'react-native';

import type { PickerProps } from '@/components/pickers/picker-props';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { MAX_SEARCH_LENGTH } from '@/lib/search/terms';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TARGET_SIZE, PAGE_GUTTER, radius, spacing } from '@/theme/tokens';

export function SearchField({ value, onChange }: PickerProps<string>): ReactNode {
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  // A placeholder cannot wrap.
  const placeholder = useTheme().fontScale > 1 ? 'Search' : 'Titles, notes and sub-tasks';

  function clearText(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.container}>
      <TextField
        ref={inputRef}
        testID="search-field"
        appearance="plain"
        label="Search tasks"
        placeholder={placeholder}
        autoFocus={value === ''}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_SEARCH_LENGTH}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon name="search-outline" size={20} color="quiet" />
      </View>
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={20}
          color="quiet"
          label="Clear search"
          onPress={clearText}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    justifyContent: 'center',
    marginHorizontal: PAGE_GUTTER,
    marginVertical: spacing.xs,
  },
  input: {
    paddingHorizontal: MIN_TARGET_SIZE,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  icon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
