import {
  calculateInventoryValuation,
  STOCK_FIELDS,
  VALUATION_TABLES,
  type CategoryLine,
  type ItemLine,
  type StockFigures,
  type StockLine,
} from '../calculations/inventoryValuation';
import { getBalanceDate } from '../utils/ranges';
import {
  defineReport,
  type ReportColumn,
  type ReportContext,
  type ReportTable,
} from '../utils/reportView';

/** The screen shows each quantity below its value; the file gives it a column. */
function buildStockColumns(
  total: StockFigures,
  { t, formatter }: ReportContext,
): ReportColumn<StockLine>[] {
  const figureColumns = STOCK_FIELDS.flatMap(
    (field): ReportColumn<StockLine>[] => {
      const label = t(`reports.inventoryValuation.${field}`);
      return [
        {
          label: t('reports.inventoryValuation.quantityOf', { label }),
          kind: 'number',
          getValue: line => line.quantity?.[field],
          isDetail: true,
        },
        {
          label,
          kind: 'amount',
          getValue: line => line.value[field],
          getCaption: ({ quantity, unit }) =>
            quantity && unit && formatter.formatQuantity(quantity[field], unit),
          total: total[field],
        },
      ];
    },
  );
  return [
    {
      label: t('fields.unit'),
      kind: 'text',
      getValue: line => line.unit,
      isDetail: true,
    },
    ...figureColumns,
  ];
}

export const inventoryValuation = defineReport({
  section: 'operations',
  icon: 'cube-outline',
  tone: 'warning',
  defaultPreset: 'thisMonth',
  inputTables: VALUATION_TABLES,
  rangeTables: ['stock_movements'],
  buildView(rows, context) {
    const { t } = context;
    const { itemLines, categoryLines, total } = calculateInventoryValuation(
      rows,
      context,
    );
    const stockColumns = buildStockColumns(total, context);
    const categoryTable: ReportTable<CategoryLine> = {
      lines: categoryLines,
      labelColumn: {
        label: t('fields.category'),
        kind: 'text',
        getValue: line => t(`enums.ItemCategory.${line.id}`),
      },
      totalLabel: t('fields.total'),
      columns: stockColumns,
      listSources: line =>
        line.itemLines.map(({ id, value }) => ({
          table: 'items',
          id,
          amount: value.closing,
        })),
    };
    const itemTable: ReportTable<ItemLine> = {
      lines: itemLines,
      labelColumn: {
        label: t('fields.item_id'),
        kind: 'text',
        getValue: line => line.item.name,
      },
      totalLabel: t('fields.total'),
      columns: [
        {
          label: t('fields.sku'),
          kind: 'text',
          getValue: line => line.item.sku,
          isDetail: true,
        },
        {
          label: t('fields.category'),
          kind: 'text',
          getValue: line => t(`enums.ItemCategory.${line.item.category}`),
          isDetail: true,
        },
        ...stockColumns,
      ],
      getSubtitle: line => line.item.sku,
      recordTable: 'items',
    };
    return {
      headline: {
        label: t('reports.inventoryValuation.headline'),
        kind: 'amount',
        value: total.closing,
        date: getBalanceDate(context),
      },
      chart: {
        kind: 'amount',
        seriesLabels: [t('reports.inventoryValuation.headline')],
        points: categoryLines.map(({ id, value }) => {
          const label = t(`enums.ItemCategory.${id}`);
          return {
            label,
            axisLabel: label,
            values: [value.closing.toNumber()],
          };
        }),
      },
      figures: [],
      tables: [categoryTable, itemTable],
    };
  },
});
