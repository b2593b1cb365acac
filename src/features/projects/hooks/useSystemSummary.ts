import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../shared/hooks';
import type { Project } from '../../../types';

/** Returns the size of project, such as "7.92 kWp · 18 panels". */
export function useSystemSummary({ system_kwp, panel_count }: Project): string {
  const { t } = useTranslation();
  const size = useFormatter().formatKwp(system_kwp);
  return panel_count
    ? `${size} · ${t('projects.panels', { count: panel_count })}`
    : size;
}
