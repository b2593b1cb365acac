import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  Card,
  DateField,
  DetailRow,
  FormScreen,
  Notice,
  NumberField,
  RowGroup,
  Section,
} from '../../../shared/components';
import { useCompany, useFormatter } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { InvoiceRow } from '../components/InvoiceRow';
import { useBooksForm } from '../hooks/useBooksForm';

export function BooksScreen({ navigation }: ScreenProps<'Books'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const nextNumber = useCompany().next_invoice_number;
  const {
    form,
    lockDate,
    suggestedLockDate,
    selectSuggestedLockDate,
    canEditNumber,
    openingInvoices,
    saveBooks,
  } = useBooksForm();
  const { control } = form;
  return (
    <FormScreen
      title={t('accounting.books.title')}
      form={form}
      onSubmit={saveBooks}
    >
      {lockDate && (
        <Notice
          tone="success"
          icon="lock-closed-outline"
          message={t('accounting.books.lockedThrough', {
            date: formatDate(lockDate, 'full'),
          })}
        />
      )}
      <Section title={t('accounting.books.closing')}>
        <Card>
          <DateField
            control={control}
            name="books_locked_through"
            isOptional
            label={t('accounting.books.lockDate')}
            placeholder={t('accounting.books.notLocked')}
            hint={t('accounting.books.lockHint')}
          />
          {suggestedLockDate && (
            <Button
              variant="secondary"
              icon="calendar-outline"
              label={t('accounting.books.useMonthEnd', {
                month: formatDate(suggestedLockDate, 'monthAndYear'),
              })}
              onPress={selectSuggestedLockDate}
            />
          )}
        </Card>
      </Section>
      <Section title={t('accounting.books.numbering')}>
        <Card>
          {canEditNumber ? (
            <NumberField
              control={control}
              name="next_invoice_number"
              kind="integer"
              label={t('accounting.books.nextNumber')}
              hint={t('accounting.books.nextNumberHint')}
            />
          ) : (
            <>
              <DetailRow
                variant="plain"
                label={t('accounting.books.nextNumber')}
                value={String(nextNumber)}
              />
              <AppText variant="secondary">
                {t('accounting.books.adminOnly')}
              </AppText>
            </>
          )}
        </Card>
      </Section>
      <Section title={t('accounting.opening.listTitle')}>
        <Card>
          <AppText color="secondaryText">
            {t('accounting.opening.explanation')}
          </AppText>
          <Button
            variant="secondary"
            icon="add"
            label={t('accounting.opening.add')}
            onPress={() => navigation.navigate('OpeningInvoiceForm')}
          />
        </Card>
        {openingInvoices.length > 0 && (
          <RowGroup>
            {openingInvoices.map(invoice => (
              <InvoiceRow key={invoice.id} invoice={invoice} showsCustomer />
            ))}
          </RowGroup>
        )}
      </Section>
    </FormScreen>
  );
}
