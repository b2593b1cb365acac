import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/hooks';
import { hasSizeInName, joinLabels } from '../../../shared/utils';
import type { Project } from '../../../types';

/** Returns what the name of project does not say of its size, such as "7.92 kWp · 18 panels". It may be empty. */
export function useSystemSummary(project: Project): string {
  const { t } = useTranslation();
  const { formatKwp } = useFormatter();
  const { system_kwp, panel_count } = project;
  return joinLabels(
    !hasSizeInName(project) && formatKwp(system_kwp),
    panel_count ? t('projects.panels', { count: panel_count }) : null,
  );
}
