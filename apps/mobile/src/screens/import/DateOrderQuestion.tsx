import type { AmbiguousDate, DateOrder } from '@fernday/core/import';
import type { ReactNode } from 'react';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Panel } from '@/components/ui/Panel';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/lib/format/dates';

type Props = { date: AmbiguousDate; answer?: DateOrder; onAnswer: (order: DateOrder) => void };

const CHOICES: { order: DateOrder; description: string }[] = [
  { order: 'dayFirst', description: 'Day first' },
  { order: 'monthFirst', description: 'Month first' },
];

export function DateOrderQuestion({ date, answer, onAnswer }: Props): ReactNode {
  const question = `Which date is ${date.text}?`;
  return (
    <Panel title={question}>
      <Text variant="detail" color="quiet">
        It is on line {date.line}. Your answer applies to the whole file.
      </Text>
      <RowGroup role="radiogroup" aria-label={question}>
        {CHOICES.map(({ order, description }) => (
          <ChoiceRow
            key={order}
            label={formatDate(date[order], 'shortWithYear')}
            value={description}
            isSelected={order === answer}
            onPress={() => onAnswer(order)}
          />
        ))}
      </RowGroup>
    </Panel>
  );
}
