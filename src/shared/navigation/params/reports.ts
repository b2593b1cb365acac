import type { DateRange } from '../../../domain/periods';

export type ReportId =
  | 'projectStatus'
  | 'inventoryValuation'
  | 'salesPipeline'
  | 'receivablesAgeing'
  | 'technicianProductivity'
  | 'profitAndLoss'
  | 'taxSummary';

export type ExportTable =
  | 'customers'
  | 'items'
  | 'stock_movements'
  | 'purchase_orders'
  | 'invoices'
  | 'credit_notes'
  | 'payments'
  | 'refunds'
  | 'expenses'
  | 'attendance';

export type ReportParams = {
  Reports: undefined;
  Report: { reportId: ReportId };
  /** The figures of one line of a report, and the records behind them. */
  ReportLine: { reportId: ReportId; range: DateRange; lineId: string };
  Export: { table: ExportTable };
};
