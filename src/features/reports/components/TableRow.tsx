import { memo } from 'react';
import { View } from 'react-native';
import { AppText, Touchable } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { Formatter } from '../../../shared/utils';
import { createStyles, radius, spacing, type ColorName } from '../../../theme';
import { formatCell, isNegativeAmount } from '../utils/cellFormats';
import type {
  ReportColumn,
  ReportLine,
  ReportTable,
} from '../utils/reportView';
import type { TableItem } from '../utils/tableLayout';

interface TableRowProps {
  item: TableItem;
  onOpenLine(table: ReportTable, line: ReportLine): void;
}

interface Cell {
  text: string;
  color: ColorName;
  caption?: string | null;
}

function getLabel(item: TableItem, formatter: Formatter): string {
  const { labelColumn, totalLabel } = item.table;
  if (item.type === 'line') {
    return formatCell(
      labelColumn.kind,
      labelColumn.getValue(item.line),
      formatter,
    );
  }
  return item.type === 'header' ? labelColumn.label : totalLabel;
}

function getCell(
  item: TableItem,
  column: ReportColumn,
  formatter: Formatter,
): Cell {
  if (item.type === 'header') {
    return { text: column.label, color: 'secondaryText' };
  }
  const line = item.type === 'line' ? item.line : undefined;
  const value = line ? column.getValue(line) : column.total;
  const isFlagged =
    isNegativeAmount({ kind: column.kind, value }) ||
    (line && column.isFlagged?.(line));
  return {
    text: formatCell(column.kind, value, formatter),
    color: isFlagged ? 'danger' : 'text',
    caption: line && column.getCaption?.(line),
  };
}

/** The header, one line or the totals of a table. Together, a table's rows draw one card. */
export const TableRow = memo(function TableRowView({
  item,
  onOpenLine,
}: TableRowProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const { columns, cellWidths, arrangement } = item.layout;
  const isLabelInline = arrangement === 'inline';
  // Wrapped cells share their columns, so each carries its own label in place of the header's.
  const hasCellLabels = arrangement === 'wrapped';
  const cellAlignment = hasCellLabels ? undefined : 'right';
  const isHeader = item.type === 'header';
  const label = getLabel(item, formatter);
  const subtitle = item.type === 'line' && item.table.getSubtitle?.(item.line);
  const cells =
    isHeader && hasCellLabels
      ? []
      : columns.map(column => getCell(item, column, formatter));
  const description = [
    label,
    subtitle,
    ...cells.flatMap(({ text, caption }, index) => [
      `${columns[index].label} ${text}`,
      caption,
    ]),
  ]
    .filter(Boolean)
    .join(', ');
  const textStyle = [styles.text, item.type === 'total' && styles.totalText];

  const content = (
    <View style={styles.cells}>
      <View style={isLabelInline ? styles.inlineLabel : styles.stackedLabel}>
        <AppText
          variant={isHeader || isLabelInline ? 'label' : 'strong'}
          color={isHeader ? 'secondaryText' : 'text'}
          numberOfLines={2}
          style={textStyle}
        >
          {label}
        </AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {cells.map(({ text, color, caption }, index) => (
        <View key={index} style={{ width: cellWidths[index] }}>
          {hasCellLabels && (
            <AppText variant="caption" color="secondaryText">
              {columns[index].label}
            </AppText>
          )}
          <AppText
            variant={
              isHeader || index === cells.length - 1 ? 'label' : 'secondary'
            }
            color={color}
            align={cellAlignment}
            style={textStyle}
          >
            {text}
          </AppText>
          {caption ? (
            <AppText
              variant="caption"
              color="secondaryText"
              align={cellAlignment}
            >
              {caption}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  );

  if (item.type === 'line') {
    return (
      <View style={styles.frame}>
        <Touchable
          aria-label={description}
          onPress={() => onOpenLine(item.table, item.line)}
          style={styles.divided}
        >
          {content}
        </Touchable>
      </View>
    );
  }
  // Each row's description repeats the column labels, so screen readers skip the header.
  return isHeader ? (
    <View aria-hidden style={[styles.frame, styles.headerFrame]}>
      {content}
    </View>
  ) : (
    <View style={[styles.frame, styles.totalFrame]}>
      <View
        accessible
        role="group"
        aria-label={description}
        style={styles.divided}
      >
        {content}
      </View>
    </View>
  );
});

const useStyles = createStyles(colors => ({
  frame: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  headerFrame: {
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  totalFrame: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divided: { borderTopWidth: 1, borderColor: colors.border },
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: spacing.xs,
    paddingVertical: 10,
  },
  inlineLabel: { flex: 1 },
  stackedLabel: { width: '100%' },
  text: { fontVariant: ['tabular-nums'] },
  totalText: { fontWeight: '700' },
}));
