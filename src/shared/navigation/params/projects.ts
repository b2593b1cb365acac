export type ProjectParams = {
  ProjectDetail: {
    projectId: string;
    tab?: 'overview' | 'tasks' | 'materials' | 'costs' | 'photos';
  };
  ProjectForm:
    { projectId?: string; customerId?: string; quoteId?: string } | undefined;
  TaskPlanning: { projectId: string };
  ProjectOverride: { projectId: string };
};
