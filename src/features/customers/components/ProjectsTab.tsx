import { useRowsBy } from '../../../shared/hooks';
import { ProjectCard } from '../../projects';
import type { CustomerProps } from '../utils/customerProps';
import { CustomerRecordList } from './CustomerRecordList';

export function ProjectsTab({ customer }: CustomerProps) {
  const projects = useRowsBy('projects', 'customer_id', customer.id);
  return (
    <CustomerRecordList
      customer={customer}
      table="projects"
      rows={projects}
      renderItem={project => <ProjectCard project={project} />}
    />
  );
}
