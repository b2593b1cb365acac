import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ActionMenu,
  buildDeleteAction,
  Card,
  ChipBar,
  DateField,
  FormScreen,
  NamedRecordField,
  NumberField,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import { LockedExpenseView } from '../components/LockedExpenseView';
import { useExpenseForm } from '../hooks/useExpenseForm';

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>) {
  const { t } = useTranslation();
  const {
    form,
    expense,
    isLocked,
    category,
    categoryOptions,
    selectCategory,
    saveExpense,
    deleteExpense,
  } = useExpenseForm(route.params);
  const { control } = form;
  const title = t(
    route.params?.expenseId
      ? 'accounting.expense.editTitle'
      : 'accounting.expenses.add',
  );
  if (route.params?.expenseId && !expense) {
    return <UnavailableScreen title={title} />;
  }
  if (expense && isLocked) {
    return <LockedExpenseView expense={expense} />;
  }
  return (
    <FormScreen
      title={title}
      form={form}
      onSubmit={saveExpense}
      actions={
        expense && (
          <ActionMenu
            title={expense.category}
            actions={[buildDeleteAction(deleteExpense, t)]}
          />
        )
      }
    >
      <Card style={styles.categoryCard}>
        <TextField
          control={control}
          name="category"
          label={t('fields.category')}
          placeholder={t('accounting.expense.categoryPlaceholder')}
        />
        <ChipBar
          options={categoryOptions}
          value={category}
          onChange={selectCategory}
        />
      </Card>
      <Card>
        <NumberField
          control={control}
          name="amount"
          kind="money"
          label={t('accounting.fields.netAmount')}
        />
        <NumberField
          control={control}
          name="tax_amount"
          kind="money"
          isOptional
          label={t('accounting.fields.taxAmount')}
          hint={t('accounting.expense.taxHint')}
        />
        <DateField control={control} name="date" label={t('fields.date')} />
      </Card>
      <Card>
        <NamedRecordField
          control={control}
          name="project_id"
          table="projects"
          isOptional
          label={t('enums.TableName.projects')}
        />
        <TextField
          control={control}
          name="note"
          isOptional
          multiline
          label={t('fields.note')}
        />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  categoryCard: { gap: spacing.xs, paddingBottom: spacing.xs },
});
