import { type Accent, ACCENTS, THEME_MODES } from '@fernday/core/constants';
import { capitalize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { saveSettings } from '@/lib/settings/save-settings';
import { useSettings } from '@/lib/settings/settings';
import { createStyles } from '@/theme/create-styles';
import { getColors } from '@/theme/palettes';
import { useTheme } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

const SWATCH_SIZE = 40;
const THEME_OPTIONS = THEME_MODES.map((mode) => ({ value: mode, label: capitalize(mode) }));

export function AppearancePanel(): ReactNode {
  const styles = useStyles();
  const mode = useSettings((settings) => settings.theme);
  return (
    <Panel title="Appearance">
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={mode}
        onChange={(theme) => saveSettings({ theme })}
      />
      <View role="radiogroup" aria-label="Accent colour" style={styles.swatches}>
        {ACCENTS.map((accent) => (
          <AccentSwatch key={accent} accent={accent} />
        ))}
      </View>
      <RowGroup>
        <Row icon="text-outline" label="Text size" value="Follows your system" />
      </RowGroup>
    </Panel>
  );
}

function AccentSwatch({ accent }: { accent: Accent }): ReactNode {
  const styles = useStyles();
  const colors = getColors(accent, useTheme().isDark ? 'dark' : 'light');
  const isSelected = useSettings((settings) => settings.accent === accent);
  const name = capitalize(accent);
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={isSelected}
      onPress={() => saveSettings({ accent })}
      style={styles.swatch}
    >
      <View style={[styles.circle, { backgroundColor: colors.accent }]}>
        {isSelected && <Icon name="checkmark" color="onAccent" />}
      </View>
      <Text variant="label" color={isSelected ? 'accent' : 'quiet'}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ fontScale }) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    flexGrow: 1,
    flexBasis: SWATCH_SIZE * fontScale,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  circle: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
