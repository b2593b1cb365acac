import { useTranslation } from 'react-i18next';
import {
  Notice,
  RowGroup,
  Section,
  type Action,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { Project } from '../../../types';
import { useProjectMilestones } from '../hooks/useProjectMilestones';
import { MilestoneRow } from './MilestoneRow';
import { QuoteRow } from './QuoteRow';

interface ProjectMilestonesSectionProps {
  project: Project;
}

/** A project's milestones, and the quotes that make up its contract. It has no scroll view of its own. */
export function ProjectMilestonesSection({
  project,
}: ProjectMilestonesSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatter();
  const {
    milestones,
    quotes,
    unscheduledAmount,
    getInvoice,
    canRead,
    canEdit,
    canAddVariation,
    redraftInvoice,
  } = useProjectMilestones(project);
  if (!canRead) {
    return null;
  }
  const projectId = project.id;
  const addMilestone: Action = {
    label: t('quotes.milestones.add'),
    onPress: () => navigation.navigate('MilestoneForm', { projectId }),
  };
  const addVariation: Action = {
    label: t('quotes.form.newVariation'),
    onPress: () => navigation.navigate('QuoteForm', { projectId }),
  };
  return (
    <>
      <Section
        title={t('quotes.milestones.title')}
        action={canEdit ? addMilestone : undefined}
      >
        <RowGroup
          emptyMessage={t(
            project.quote_id
              ? 'quotes.milestones.emptyWithQuote'
              : 'quotes.milestones.empty',
          )}
        >
          {milestones.map(milestone => (
            <MilestoneRow
              key={milestone.id}
              milestone={milestone}
              invoice={getInvoice(milestone)}
              canEdit={canEdit}
              onRedraft={redraftInvoice}
            />
          ))}
        </RowGroup>
        {milestones.length > 0 &&
          unscheduledAmount &&
          !unscheduledAmount.eq(0) && (
            <Notice
              message={t(
                unscheduledAmount.gt(0)
                  ? 'quotes.milestones.belowContract'
                  : 'quotes.milestones.aboveContract',
                { amount: formatMoney(unscheduledAmount.abs()) },
              )}
            />
          )}
      </Section>
      {(quotes.length > 0 || canAddVariation) && (
        <Section
          title={t('quotes.title')}
          action={canAddVariation ? addVariation : undefined}
        >
          <RowGroup emptyMessage={t('quotes.milestones.noQuotes')}>
            {quotes.map(quote => (
              <QuoteRow key={quote.id} quote={quote} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
