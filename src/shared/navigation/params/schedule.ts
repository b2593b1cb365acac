export type ScheduleParams = {
  Schedule: { date?: string } | undefined;
};
