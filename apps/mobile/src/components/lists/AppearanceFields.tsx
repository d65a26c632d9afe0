import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PickerProps } from '@/components/pickers/picker-props';
import { FieldGroup } from '@/components/ui/FieldGroup';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { LABEL_COLORS } from '@/lib/labels/colors';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/ThemeProvider';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';

import { CATEGORY_ICONS } from './category-icons';

type OptionProps = { label: string; isSelected: boolean; onPress: () => void; children: ReactNode };

export function ColorField({ value, onChange }: PickerProps<string>): ReactNode {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <OptionGrid title="Colour">
      {LABEL_COLORS.map(({ name, light, dark }) => (
        <Option
          key={name}
          label={name}
          isSelected={light === value}
          onPress={() => onChange(light)}
        >
          <View style={[styles.swatch, { backgroundColor: isDark ? dark : light }]}>
            {light === value && <Icon name="checkmark" size={18} color="card" />}
          </View>
        </Option>
      ))}
    </OptionGrid>
  );
}

export function IconField({
  value,
  labelColor,
  onChange,
}: PickerProps<string> & { labelColor: string }): ReactNode {
  return (
    <OptionGrid title="Icon">
      {CATEGORY_ICONS.map(({ icon, name }) => (
        <Option key={icon} label={name} isSelected={icon === value} onPress={() => onChange(icon)}>
          <Icon name={icon} color="quiet" labelColor={icon === value ? labelColor : undefined} />
        </Option>
      ))}
    </OptionGrid>
  );
}

function OptionGrid({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <FieldGroup title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {children}
      </View>
    </FieldGroup>
  );
}

function Option({ isSelected, children, ...props }: OptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} style={styles.option} {...props}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>{children}</View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.xs },
  option: { width: '20%', alignItems: 'center', borderRadius: radius.md },
  ring: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  selectedRing: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.card },
  swatch: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
