import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BUILT_IN_LISTS } from '@/components/lists/built-in-lists';
import { toIconName } from '@/components/ui/Icon';
import { useCategories } from '@/lib/categories/useCategories';
import { useOpenCounts } from '@/lib/lists/useOpenCounts';
import { useTags } from '@/lib/tags/useTags';
import { createStyles } from '@/theme/create-styles';
import { spacing } from '@/theme/tokens';

import { SidebarItem } from './SidebarItem';

type GroupProps = {
  title: string;
  lists: readonly { id: string; name: string; icon: string; color?: string }[];
};

export function SidebarLists(): ReactNode {
  const categories = useCategories();
  const tags = useTags();
  return (
    <>
      <ListGroup title="Task lists" lists={BUILT_IN_LISTS} />
      <ListGroup title="Categories" lists={categories} />
      <ListGroup title="Tags" lists={tags.map((tag) => ({ ...tag, icon: 'pricetag-outline' }))} />
    </>
  );
}

function ListGroup({ title, lists }: GroupProps): ReactNode {
  const styles = useStyles();
  const pathname = usePathname();
  const { data: openCounts } = useOpenCounts();
  if (lists.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      {lists.map(({ id, name, icon, color }) => (
        <SidebarItem
          key={id}
          role="button"
          label={name}
          icon={toIconName(icon)}
          labelColor={color}
          openCount={openCounts?.[id]}
          isSelected={pathname === `/list/${id}`}
          onPress={() => router.navigate(`/list/${id}`)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { paddingTop: spacing.lg, borderTopWidth: 1, borderTopColor: colors.line },
}));
