import { useState } from 'react';
import {
  ActionSheet,
  ListRow,
  RowGroup,
  Section,
} from '../../../shared/components';
import { joinLabels } from '../../../shared/utils';
import type { ActivityEntry } from '../hooks/useInvoiceActivity';

interface ActivitySectionProps {
  title: string;
  entries: readonly ActivityEntry[];
}

/** An invoice's payments or credit notes. A row opens a sheet of its actions. */
export function ActivitySection({ title, entries }: ActivitySectionProps) {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedEntry = entries.find(entry => entry.id === selectedId);
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {entries.map(({ id, actions, ...rowProps }) => (
          <ListRow
            key={id}
            {...rowProps}
            recordId={id}
            onPress={actions.length > 0 ? () => setSelectedId(id) : undefined}
          />
        ))}
      </RowGroup>
      {selectedEntry && (
        <ActionSheet
          title={joinLabels(selectedEntry.title, selectedEntry.value)}
          actions={selectedEntry.actions}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Section>
  );
}
