export type TaskParams = {
  TaskList: { filter: 'overdue' | 'mine' };
  TaskDetail: { taskId: string };
  TaskForm: { projectId: string; taskId?: string; ticketId?: string };
};
