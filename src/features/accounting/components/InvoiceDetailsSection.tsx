import { useTranslation } from 'react-i18next';
import {
  DetailRow,
  ListRow,
  RowGroup,
  Section,
} from '../../../shared/components';
import { useFormatter, useOpenRecord, useRow } from '../../../shared/hooks';
import type { Invoice } from '../../../types';

interface InvoiceDetailsSectionProps {
  invoice: Invoice;
}

export function InvoiceDetailsSection({ invoice }: InvoiceDetailsSectionProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const openRecord = useOpenRecord();
  const project = useRow('projects', invoice.project_id);
  const { issue_date: issueDate, due_date: dueDate } = invoice;
  if (!project && !issueDate && !dueDate) {
    return null;
  }
  return (
    <Section title={t('accounting.invoice.details')}>
      <RowGroup>
        <DetailRow
          label={t('fields.issue_date')}
          value={issueDate && formatDate(issueDate, 'full')}
        />
        <DetailRow
          label={t('fields.due_date')}
          value={dueDate && formatDate(dueDate, 'full')}
        />
        {project && (
          <ListRow
            icon="sunny-outline"
            title={project.name}
            subtitle={t('enums.TableName.projects')}
            onPress={() => openRecord({ table: 'projects', id: project.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
