import type { Template } from '@fernday/core/records';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Panel } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCommandRunner } from '@/lib/commands/useCommandRunner';
import { createTemplate } from '@/lib/templates/commands';

import { STARTERS } from './starters';

/** Offers each starter whose name is not yet in `templates`. */
export function StartersPanel({ templates }: { templates: readonly Template[] }): ReactNode {
  const { runCommand } = useCommandRunner();
  const usedNames = new Set(templates.map(({ name }) => name));
  const starters = STARTERS.filter(({ template }) => !usedNames.has(template.name));
  if (starters.length === 0) return null;

  return (
    <Panel title="Starters">
      <RowGroup>
        {starters.map(({ icon, description, template }) => (
          <Row
            key={template.name}
            icon={icon}
            label={template.name}
            description={description}
            accessibilityHint="Adds it to your templates"
            indicator={<Icon name="add-circle-outline" size={26} />}
            onPress={() =>
              void runCommand(
                (transaction) => createTemplate(transaction, template),
                `${template.name} added to your templates`,
              )
            }
          />
        ))}
      </RowGroup>
    </Panel>
  );
}
