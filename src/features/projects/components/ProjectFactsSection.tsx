import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../../domain/dates';
import {
  DetailRow,
  ListRow,
  RowGroup,
  Section,
} from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import type { LocalDate, Project } from '../../../types';

interface ProjectFactsSectionProps {
  project: Project;
}

export function ProjectFactsSection({ project }: ProjectFactsSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpenQuote = useAllowedRoutes().has('QuoteDetail');
  const { formatDate, formatKwp, timeZone } = useFormatter();
  const manager = useRow('users', project.manager_id);
  const formatDay = (date: LocalDate | null) =>
    date && formatDate(date, 'full');
  const quoteId = project.quote_id;
  return (
    <Section title={t('projects.details')}>
      <RowGroup>
        <DetailRow
          label={t('fields.system_kwp')}
          value={formatKwp(project.system_kwp)}
        />
        <DetailRow
          label={t('fields.inverter_model')}
          value={project.inverter_model}
        />
        <DetailRow
          label={t('projects.fields.manager_id')}
          value={manager?.name}
        />
        <DetailRow
          label={t('fields.start_date')}
          value={formatDay(project.start_date)}
        />
        <DetailRow
          label={t('projects.fields.target_date')}
          value={formatDay(project.target_date)}
        />
        <DetailRow
          label={t('enums.ProjectStatus.completed')}
          value={formatDay(
            project.completed_at &&
              getLocalDate(project.completed_at, timeZone),
          )}
        />
        {quoteId && canOpenQuote && (
          <ListRow
            title={t('projects.wonQuote')}
            onPress={() => navigation.navigate('QuoteDetail', { quoteId })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
