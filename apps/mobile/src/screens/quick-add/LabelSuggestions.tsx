import type { Category, Tag } from '@fernday/core/records';
import { union } from 'es-toolkit';
import type { ReactNode } from 'react';

import { toIconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCategories } from '@/lib/categories/useCategories';
import { applyChoices, type Draft, type DraftUpdate, filterSpans } from '@/lib/quick-add/draft';
import { findLabelQuery, type LabelQuery, suggestLabels } from '@/lib/quick-add/label-matching';
import type { ResolvedDraft } from '@/lib/quick-add/resolve-draft';
import { useTags } from '@/lib/tags/useTags';

type Props = { draft: Draft; resolved: ResolvedDraft; onChange: (update: DraftUpdate) => void };

/** Lists the existing names that match the `#` or `@` being typed. */
export function LabelSuggestions({ draft, resolved, onChange }: Props): ReactNode {
  const categories = useCategories();
  const tags = useTags();
  const query = findLabelQuery(draft);
  if (!query) return null;

  const labels = query.field === 'category' ? categories : tags;
  const suggestions = suggestLabels<Category | Tag>(labels, query.name);
  if (suggestions.length === 0) return null;

  return (
    <RowGroup role="group" aria-label="Suggestions">
      {suggestions.map((label) => (
        <Row
          key={label.id}
          icon={'icon' in label ? toIconName(label.icon) : 'pricetag'}
          labelColor={label.color}
          label={label.name}
          indicator={null}
          onPress={() => onChange(selectLabel(label.id, query, resolved))}
        />
      ))}
    </RowGroup>
  );
}

function selectLabel(id: string, query: LabelQuery, resolved: ResolvedDraft): DraftUpdate {
  if (query.field === 'tag') {
    return (draft) => applyChoices(draft, { tagIds: union(resolved.chosenTagIds, [id]) }, [query]);
  }
  const otherSpans = filterSpans(resolved.spans, ['category']).filter(
    (span) => span.start !== query.start,
  );
  return (draft) => applyChoices(draft, { categoryId: id }, [query, ...otherSpans]);
}
