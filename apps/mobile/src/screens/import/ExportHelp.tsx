import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

import { IMPORT_SOURCES, type ImportSource } from './sources';

export function ExportHelp(): ReactNode {
  const [openSource, setOpenSource] = useState<ImportSource | null>(null);
  return (
    <Panel title="How to get your file">
      <RowGroup>
        {Object.values(IMPORT_SOURCES).map((source) => (
          <Row
            key={source.name}
            label={source.name}
            description={source.examples}
            onPress={() => setOpenSource(source)}
          />
        ))}
      </RowGroup>
      {openSource && (
        <Sheet title={openSource.name} onClose={() => setOpenSource(null)}>
          <ExportSteps source={openSource} />
        </Sheet>
      )}
    </Panel>
  );
}

function ExportSteps({ source }: { source: ImportSource }): ReactNode {
  return (
    <View style={styles.steps}>
      {source.exportSteps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="bodyStrong" color="accent" style={styles.number}>
            {index + 1}
          </Text>
          <Text style={styles.instruction}>{step}</Text>
        </View>
      ))}
      {source.caveat !== undefined && (
        <Text variant="detail" color="quiet">
          {source.caveat}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md, paddingBottom: spacing.md },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  number: { minWidth: spacing.md },
  instruction: { flex: 1 },
});
