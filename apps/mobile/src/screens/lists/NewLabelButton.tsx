import { type ReactNode, useState } from 'react';

import type { LabelEntity } from '@/components/lists/label-target';
import { LabelSheet } from '@/components/lists/LabelSheet';
import { Button } from '@/components/ui/Button';

export function NewLabelButton({ entity }: { entity: LabelEntity }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="add"
        label="New"
        accessibleName={`New ${entity}`}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LabelSheet entity={entity} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
