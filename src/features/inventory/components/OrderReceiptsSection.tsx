import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../../shared/components';
import { useRowsBy } from '../../../shared/hooks';
import type { PurchaseOrder, StockMovement } from '../../../types';
import { MovementRow } from './MovementRow';
import { MovementSheet } from './MovementSheet';

interface OrderReceiptsSectionProps {
  order: PurchaseOrder;
}

export function OrderReceiptsSection({ order }: OrderReceiptsSectionProps) {
  const { t } = useTranslation();
  const movements = useRowsBy('stock_movements', 'purchase_order_id', order.id);
  const [selectedMovement, setSelectedMovement] =
    useState<StockMovement | null>(null);
  if (movements.length === 0) {
    return null;
  }
  return (
    <Section title={t('inventory.orders.deliveries')}>
      <RowGroup>
        {movements.map(movement => (
          <MovementRow
            key={movement.id}
            showsItem
            movement={movement}
            onSelect={setSelectedMovement}
          />
        ))}
      </RowGroup>
      {selectedMovement && (
        <MovementSheet
          movement={selectedMovement}
          onClose={() => setSelectedMovement(null)}
        />
      )}
    </Section>
  );
}
