import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/theme/create-styles';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';

/** Looks like the field of the screen that it opens. */
export function SearchButton(): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label="Search" onPress={() => router.navigate('/search')} style={styles.button}>
      <Icon name="search-outline" size={20} color="quiet" />
      <Text color="quiet">Search</Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
