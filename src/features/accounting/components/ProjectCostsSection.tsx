import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, RowGroup, Section } from '../../../shared/components';
import { useFormatter, usePermissions } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import type { Project } from '../../../types';
import { useProjectFinances } from '../hooks/useProjectFinances';
import { AmountRow } from './AmountRow';
import { ExpenseRow } from './ExpenseRow';
import { InvoiceRow } from './InvoiceRow';
import { ProjectBudgetCard } from './ProjectBudgetCard';

interface ProjectCostsSectionProps {
  project: Project;
}

/** A project's costs, billing, invoices and expenses, as far as the role reads them. */
export function ProjectCostsSection({ project }: ProjectCostsSectionProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const navigation = useAppNavigation();
  const { costs, billing, margin, invoices, expenses } =
    useProjectFinances(project);
  const marginTone = margin?.amount.lt(0) ? 'danger' : 'success';
  const marginBadge = margin?.percent && (
    <Badge
      tone={marginTone}
      label={t('accounting.costs.marginPercent', {
        percent: formatPercent(margin.percent, 1),
      })}
    />
  );
  return (
    <>
      {costs && (
        <ProjectBudgetCard project={project}>
          <View style={styles.breakdown}>
            <AmountRow
              label={t('accounting.costs.materials')}
              amount={costs.materials}
            />
            <AmountRow
              label={t('accounting.costs.labour')}
              amount={costs.labour}
            />
            <AmountRow
              label={t('accounting.expenses.title')}
              amount={costs.expenses}
            />
            <AmountRow
              isTotal
              label={t('accounting.costs.total')}
              amount={costs.total}
            />
          </View>
        </ProjectBudgetCard>
      )}
      {billing && (
        <Card
          title={t('accounting.costs.billing')}
          trailing={marginBadge}
          style={styles.card}
        >
          {project.contract_value ? (
            <AmountRow
              label={t('accounting.costs.contract')}
              amount={project.contract_value}
            />
          ) : null}
          <AmountRow
            label={t('accounting.costs.invoiced')}
            amount={billing.invoiced}
          />
          {project.contract_value ? (
            <AmountRow
              label={t('accounting.costs.unbilled')}
              amount={billing.unbilled}
            />
          ) : null}
          <AmountRow label={t('accounting.costs.paid')} amount={billing.paid} />
          {margin && (
            <AmountRow
              isTotal
              label={t('accounting.costs.margin')}
              amount={margin.amount}
              color={marginTone}
            />
          )}
        </Card>
      )}
      <ProjectRowsSection
        table="invoices"
        rows={invoices.map(invoice => (
          <InvoiceRow key={invoice.id} invoice={invoice} />
        ))}
        onAdd={() =>
          navigation.navigate('InvoiceForm', { projectId: project.id })
        }
      />
      <ProjectRowsSection
        table="expenses"
        rows={expenses.map(expense => (
          <ExpenseRow key={expense.id} expense={expense} />
        ))}
        onAdd={() =>
          navigation.navigate('ExpenseForm', { projectId: project.id })
        }
      />
    </>
  );
}

interface ProjectRowsSectionProps {
  table: 'invoices' | 'expenses';
  rows: ReactElement[];
  onAdd(): void;
}

function ProjectRowsSection({ table, rows, onAdd }: ProjectRowsSectionProps) {
  const { t } = useTranslation();
  const permissions = usePermissions();
  if (!permissions.can('read', table)) {
    return null;
  }
  const addAction = { label: t(`accounting.${table}.add`), onPress: onAdd };
  return (
    <Section
      title={t(`accounting.${table}.title`)}
      action={permissions.can('insert', table) ? addAction : undefined}
    >
      <RowGroup emptyMessage={t(`accounting.${table}.emptyInProject`)}>
        {rows}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  breakdown: { gap: spacing.sm, marginTop: spacing.sm },
});
