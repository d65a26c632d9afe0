import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getAccessibilityActionProps } from '@/components/ui/accessibility-actions';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { MenuItem } from '@/components/ui/Menu';
import { Row } from '@/components/ui/Row';
import { formatCount } from '@/lib/format/quantities';
import type { OpenCounts } from '@/lib/lists/queries';

type Props = {
  list: { id: string; name: string; color?: string };
  icon: IconName;
  openCounts: OpenCounts;
  /** Offered as screen reader actions. */
  moveItems?: readonly MenuItem[];
  onOpenMenu?: () => void;
};

export function ListRow({ list, icon, openCounts, moveItems = [], onOpenMenu }: Props): ReactNode {
  const openCount = openCounts[list.id];
  return (
    <Row
      label={list.name}
      icon={icon}
      labelColor={list.color}
      value={openCount ? formatCount(openCount, 'open', 'open') : undefined}
      onPress={() => router.navigate(`/list/${list.id}`)}
      control={
        onOpenMenu && (
          <IconButton
            icon="ellipsis-vertical"
            iconSize={18}
            color="quiet"
            label={`Actions for ${list.name}`}
            onPress={onOpenMenu}
          />
        )
      }
      {...getAccessibilityActionProps(moveItems)}
    />
  );
}
