import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  AppText,
  Badge,
  Card,
  PendingMark,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import { useMaterialActions } from '../hooks/useMaterialActions';
import type { MaterialEntry } from '../hooks/useProjectMaterials';
import { ItemHeading } from './ItemHeading';
import { MaterialFigures } from './MaterialFigures';

interface MaterialCardProps {
  entry: MaterialEntry;
}

export function MaterialCard({ entry }: MaterialCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatter();
  const { material, item, shortage, onOrder } = entry;
  const actions = useMaterialActions(material);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const subtitle = joinLabels(
    t('inventory.onHand', {
      quantity: formatQuantity(item.on_hand, item.unit),
    }),
    onOrder.gt(0) &&
      t('inventory.onOrder', { quantity: formatNumber(onOrder) }),
  );
  return (
    <>
      <Card
        onPress={actions.length > 0 ? () => setIsMenuOpen(true) : undefined}
      >
        <ItemHeading item={item} subtitle={subtitle}>
          {shortage.gt(0) && (
            <Badge
              tone="warning"
              label={t('inventory.materials.short', {
                quantity: formatNumber(shortage),
              })}
            />
          )}
          <PendingMark recordId={material.id} />
        </ItemHeading>
        <MaterialFigures material={material} />
        {entry.isOverallocated && (
          <AppText variant="label" color="warning">
            {t('inventory.materials.overallocated')}
          </AppText>
        )}
      </Card>
      {isMenuOpen && (
        <ActionSheet
          title={item.name}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
