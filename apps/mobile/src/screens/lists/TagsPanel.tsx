import type { Tag } from '@fernday/core/records';
import { type ReactNode, useState } from 'react';

import { LabelSheet } from '@/components/lists/LabelSheet';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import type { OpenCounts } from '@/lib/lists/queries';

import { ListRow } from './ListRow';
import { NewLabelButton } from './NewLabelButton';

type Props = { tags: readonly Tag[]; openCounts: OpenCounts };

export function TagsPanel({ tags, openCounts }: Props): ReactNode {
  const [menuTag, setMenuTag] = useState<Tag | null>(null);
  return (
    <Panel title="Tags" action={<NewLabelButton entity="tag" />}>
      {tags.length === 0 ? (
        <Text variant="detail" color="quiet">
          A tag gathers tasks from any category, such as errands or phone calls.
        </Text>
      ) : (
        <RowGroup>
          {tags.map((tag) => (
            <ListRow
              key={tag.id}
              list={tag}
              icon="pricetag-outline"
              openCounts={openCounts}
              onOpenMenu={() => setMenuTag(tag)}
            />
          ))}
        </RowGroup>
      )}
      {menuTag && <LabelSheet entity="tag" label={menuTag} onClose={() => setMenuTag(null)} />}
    </Panel>
  );
}
