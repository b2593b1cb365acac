import { compareByName } from '../../../domain/ordering';
import type { RowQuery } from '../../../services/sync';
import { useRows } from '../../../shared/hooks';
import type { ProjectTemplate } from '../../../types';

const BY_NAME: RowQuery<'project_templates'> = { compare: compareByName };

export function useTemplates(): readonly ProjectTemplate[] {
  return useRows('project_templates', BY_NAME);
}
