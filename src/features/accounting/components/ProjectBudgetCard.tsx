import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Badge, Card, ProgressBar } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { spacing } from '../../../theme';
import type { Project } from '../../../types';
import { useProjectCosts } from '../hooks/useProjectFinances';
import { calculateFillPercent } from '../utils/progress';

interface ProjectBudgetCardProps {
  project: Project;
  onPress?(): void;
  /** Further lines below the bar. */
  children?: ReactNode;
}

/** Renders nothing for a role that cannot read project costs. */
export function ProjectBudgetCard({
  project,
  onPress,
  children,
}: ProjectBudgetCardProps) {
  const { t } = useTranslation();
  const { formatWholeMoney } = useFormatter();
  const costs = useProjectCosts(project);
  if (!costs) {
    return null;
  }
  const { budget } = project;
  const { total, remainingBudget } = costs;
  const isOverBudget = remainingBudget?.lt(0);
  const title = t('accounting.costs.title');
  const badge = remainingBudget && (
    <Badge
      tone={isOverBudget ? 'danger' : 'success'}
      label={t(
        isOverBudget ? 'accounting.costs.over' : 'accounting.costs.left',
        { amount: formatWholeMoney(remainingBudget.abs()) },
      )}
    />
  );
  return (
    <Card title={title} trailing={badge} onPress={onPress} style={styles.card}>
      <AppText variant="figure">
        {formatWholeMoney(total)}{' '}
        <AppText variant="secondary" style={styles.budget}>
          {budget
            ? t('accounting.costs.ofBudget', {
                amount: formatWholeMoney(budget),
              })
            : t('accounting.costs.noBudget')}
        </AppText>
      </AppText>
      {budget ? (
        <ProgressBar
          label={title}
          percent={calculateFillPercent(total, budget)}
          color={isOverBudget ? 'danger' : 'primary'}
        />
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  budget: { fontWeight: '400' },
});
