import Constants from 'expo-constants';
import { type ReactNode, useState } from 'react';

import { ShortcutsSheet } from '@/components/keyboard/ShortcutsSheet';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/lib/services/services';
import { useIsWideLayout } from '@/theme/useIsWideLayout';

export function AboutPanel(): ReactNode {
  const { keyboard } = useServices();
  const isWide = useIsWideLayout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Panel title="About">
      <RowGroup>
        {keyboard && isWide && (
          <Row
            icon="keypad-outline"
            label="Keyboard shortcuts"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        <Row
          icon="information-circle-outline"
          label="Version"
          value={Constants.expoConfig?.version}
        />
      </RowGroup>
      {isSheetOpen && <ShortcutsSheet onClose={() => setIsSheetOpen(false)} />}
    </Panel>
  );
}
