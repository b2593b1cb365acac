import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { compareLatestMovementFirst } from '../../../domain/stockMovements';
import { RecordList } from '../../../shared/components';
import { useFormatter, useRowsBy } from '../../../shared/hooks';
import type { Item, StockMovement } from '../../../types';
import { MovementRow } from './MovementRow';
import { MovementSheet } from './MovementSheet';

interface ItemHistoryProps {
  item: Item;
}

export function ItemHistory({ item }: ItemHistoryProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const rows = useRowsBy('stock_movements', 'item_id', item.id);
  const movements = useMemo(
    () => [...rows].sort(compareLatestMovementFirst),
    [rows],
  );
  const [selectedMovement, setSelectedMovement] =
    useState<StockMovement | null>(null);
  return (
    <>
      <RecordList
        items={movements}
        getSectionTitle={movement =>
          formatDate(movement.posted_on, 'monthAndYear')
        }
        renderItem={movement => (
          <MovementRow movement={movement} onSelect={setSelectedMovement} />
        )}
        emptyState={{
          icon: 'swap-vertical-outline',
          title: t('inventory.history.emptyTitle'),
          message: t('inventory.history.emptyMessage'),
        }}
      />
      {selectedMovement && (
        <MovementSheet
          movement={selectedMovement}
          onClose={() => setSelectedMovement(null)}
        />
      )}
    </>
  );
}
