import { isOpenTask } from '../../../domain/tasks';
import { RowGroup, ScrollBody } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { ProjectBudgetCard } from '../../accounting';
import { ProjectEquipmentRows } from '../../commissioning';
import { useProjectTasks } from '../hooks/useProjectTasks';
import type { ProjectTabProps } from '../utils/projectTabs';
import { CompletionNotice } from './CompletionNotice';
import { NextTaskRow } from './NextTaskRow';
import { ProjectCustomerRow } from './ProjectCustomerRow';
import { ProjectFactsSection } from './ProjectFactsSection';
import { StagesCard } from './StagesCard';

export function ProjectOverviewTab({ project }: ProjectTabProps) {
  const navigation = useAppNavigation();
  const nextTask = useProjectTasks(project.id).find(isOpenTask);
  return (
    <ScrollBody isRefreshable>
      <CompletionNotice project={project} />
      <StagesCard project={project} />
      <ProjectBudgetCard
        project={project}
        onPress={() => navigation.setParams({ tab: 'costs' })}
      />
      <RowGroup>
        <ProjectCustomerRow project={project} />
        {nextTask && <NextTaskRow project={project} task={nextTask} />}
        <ProjectEquipmentRows project={project} />
      </RowGroup>
      <ProjectFactsSection project={project} />
    </ScrollBody>
  );
}
