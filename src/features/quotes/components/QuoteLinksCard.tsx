import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isFollowUpDue, isQuoteOpen } from '../../../domain/quotes';
import { buildUpdate } from '../../../services/sync';
import {
  CallButton,
  ClearButton,
  DatePickerDialog,
  ListRow,
  RowGroup,
} from '../../../shared/components';
import {
  useFormatter,
  useOpenRecord,
  usePermissions,
  useRow,
  useSaveChanges,
} from '../../../shared/hooks';
import type { Customer, LocalDate, Project, Quote } from '../../../types';

interface QuoteLinksCardProps {
  quote: Quote;
  customer: Customer | undefined;
  project: Project | undefined;
}

/** The quote's customer, project and follow-up. */
export function QuoteLinksCard({
  quote,
  customer,
  project,
}: QuoteLinksCardProps) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const phone = customer?.phone;
  return (
    <RowGroup>
      {customer && (
        <ListRow
          icon="person-outline"
          title={customer.name}
          subtitle={quote.site_address}
          onPress={() => openRecord({ table: 'customers', id: customer.id })}
          action={
            phone && (
              <CallButton
                label={t('quotes.detail.call', { name: customer.name })}
                phone={phone}
              />
            )
          }
        />
      )}
      {project && (
        <ListRow
          icon="sunny-outline"
          tone="success"
          title={project.name}
          subtitle={t(
            quote.project_id
              ? 'quotes.detail.variedProject'
              : 'quotes.detail.createdProject',
          )}
          onPress={() => openRecord({ table: 'projects', id: project.id })}
        />
      )}
      {quote.status === 'won' && !project && (
        <ListRow
          icon="hourglass-outline"
          tone="warning"
          title={t('quotes.filters.awaitingProject')}
          subtitle={t('quotes.detail.awaitingProject')}
        />
      )}
      {isQuoteOpen(quote) && <FollowUpRow quote={quote} />}
    </RowGroup>
  );
}

function FollowUpRow({ quote }: Pick<QuoteLinksCardProps, 'quote'>) {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatter();
  const saveChanges = useSaveChanges();
  const canEdit = usePermissions().can('update', 'quotes');
  const owner = useRow('users', quote.owner_id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = quote.follow_up_date;
  const label = t('fields.follow_up_date');
  const saveDate = (newDate: LocalDate | null) =>
    saveChanges([buildUpdate('quotes', quote, { follow_up_date: newDate })], {
      successMessage: t('common.saved'),
    });
  return (
    <>
      <ListRow
        icon="alarm-outline"
        tone={isFollowUpDue(quote, today) ? 'warning' : 'violet'}
        title={
          date
            ? t('quotes.detail.followUp', {
                date: formatDate(date, 'withWeekday'),
              })
            : t('quotes.detail.noFollowUp')
        }
        subtitle={owner?.name}
        onPress={canEdit ? () => setIsPickerOpen(true) : undefined}
        action={
          canEdit &&
          date !== null && (
            <ClearButton
              label={t('common.clearField', { label })}
              onPress={() => saveDate(null)}
            />
          )
        }
      />
      {isPickerOpen && (
        <DatePickerDialog
          title={label}
          value={date}
          onChange={saveDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
