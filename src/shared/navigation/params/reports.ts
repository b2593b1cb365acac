export type ReportParams = {
  Reports: undefined;
};
