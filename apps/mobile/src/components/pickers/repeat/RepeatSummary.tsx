import type { CalendarDate } from '@fernday/core/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatRelativeDate } from '@/lib/format/dates';
import { formatRepeat } from '@/lib/format/repeat';
import { useToday } from '@/lib/time/current-time';
import { createStyles } from '@/theme/create-styles';
import { radius, spacing } from '@/theme/tokens';

import type { SeriesPreview } from './series-preview';

type Props = { preview: SeriesPreview | null; error: string | undefined };

/** The summary does not scroll, so larger text would leave no room for the controls. */
const MAX_TEXT_SCALE = 1.4;
const NO_BREAK_SPACE = '\u00A0';

export function RepeatSummary({ preview, error }: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const isValid = error === undefined;
  const fallbackTitle = error ?? 'Happens once';
  return (
    <View aria-live="polite" style={[styles.summary, !isValid && styles.invalid]}>
      <Icon
        name={isValid ? 'repeat' : 'alert-circle-outline'}
        color={isValid ? 'accent' : 'danger'}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" maxScale={MAX_TEXT_SCALE}>
          {preview ? formatRepeat(preview.rule) : fallbackTitle}
        </Text>
        {preview && (
          <Text variant="detail" color="quiet" maxScale={MAX_TEXT_SCALE}>
            {formatNextDates(preview, today)}
          </Text>
        )}
      </View>
    </View>
  );
}

function formatNextDates({ rule, nextDates }: SeriesPreview, today: CalendarDate): string {
  if (nextDates.length === 0) return 'This is the last one.';
  const dateList = nextDates
    .map((date) => formatRelativeDate(date, today).replaceAll(' ', NO_BREAK_SPACE))
    .join(' · ');
  return `${rule.anchor === 'completion' ? 'If done on time' : 'Next'}: ${dateList}`;
}

const useStyles = createStyles(({ colors }) => ({
  summary: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.tint,
  },
  invalid: { backgroundColor: colors.dangerTint },
  texts: { flex: 1 },
}));
