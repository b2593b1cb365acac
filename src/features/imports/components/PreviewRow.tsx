import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconTile } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import type { RowEntry } from '../utils/previewEntries';
import { NoteRow } from './NoteRow';

interface PreviewRowProps {
  entry: RowEntry;
}

export const PreviewRow = memo(
  ({ entry: { row, rowNumber } }: PreviewRowProps) => {
    const { t } = useTranslation();
    const { formatQuantity, formatUnitPrice } = useFormatter();
    const rowLabel = joinLabels(
      t('imports.preview.row', { rowNumber }),
      row.archived_at && t('common.archived'),
    );
    if (!('sku' in row)) {
      const lines = [
        joinLabels(row.phone, row.email),
        (row.site_address ?? row.billing_address)?.replace(/\n/g, ', '),
      ];
      return (
        <NoteRow
          leading={<Avatar name={row.name} />}
          title={row.name}
          caption={rowLabel}
          message={joinLines(lines)}
        />
      );
    }
    const lines = [
      joinLabels(
        row.sku,
        row.is_stocked
          ? formatQuantity(row.opening_stock, row.unit)
          : t('inventory.list.notStocked'),
      ),
      joinLabels(
        t('imports.preview.cost', { amount: formatUnitPrice(row.unit_cost) }),
        row.sale_price &&
          t('imports.preview.price', {
            amount: formatUnitPrice(row.sale_price),
          }),
      ),
    ];
    return (
      <NoteRow
        leading={
          <IconTile
            icon={row.is_stocked ? 'cube-outline' : 'pricetag-outline'}
          />
        }
        title={row.name}
        caption={rowLabel}
        message={joinLines(lines)}
      />
    );
  },
);

function joinLines(lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}
