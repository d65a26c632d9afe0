import type { ReactNode } from 'react';

import { formatDate, formatTime } from '@/lib/format/dates';
import { DateTimeInput } from '@/lib/platform/DateTimeInput';
import type { DateTimeInputProps } from '@/lib/platform/DateTimeInput.types';
import { useTheme } from '@/theme/ThemeProvider';
import { fonts } from '@/theme/tokens';

import { Row, type RowProps } from './Row';

type Props = Pick<DateTimeInputProps, 'mode' | 'label' | 'value' | 'onChange'> &
  Pick<RowProps, 'icon' | 'description'>;

/** A row with the platform's date or time picker. */
export function DateTimeRow({ icon, description, ...inputProps }: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const { mode, label, value } = inputProps;
  const input = (
    <DateTimeInput
      {...inputProps}
      displayValue={mode === 'date' ? formatDate(value, 'shortWithYear') : formatTime(value)}
      appearance={{
        isDark,
        textColor: colors.text,
        accentColor: colors.accent,
        backgroundColor: colors.tint,
        fontFamily: fonts.semibold,
      }}
    />
  );
  return <Row label={label} icon={icon} description={description} control={input} />;
}
