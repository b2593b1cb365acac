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
  Section,
} from '../../../shared/components';
import { useCompany, useFormatter } from '../../../shared/hooks';
import { OpeningInvoicesSection } from '../components/OpeningInvoicesSection';
import { useBooksForm } from '../hooks/useBooksForm';

export function BooksScreen() {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const nextNumber = useCompany().next_invoice_number;
  const {
    form,
    lockDate,
    suggestedLockDate,
    selectSuggestedLockDate,
    canEditNumber,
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
              label={t('fields.next_invoice_number')}
              hint={t('accounting.books.nextNumberHint')}
            />
          ) : (
            <>
              <DetailRow
                variant="plain"
                label={t('fields.next_invoice_number')}
                value={String(nextNumber)}
              />
              <AppText variant="secondary">
                {t('accounting.books.adminOnly')}
              </AppText>
            </>
          )}
        </Card>
      </Section>
      <OpeningInvoicesSection />
    </FormScreen>
  );
}
