import { useTranslation } from 'react-i18next';
import { sumOutstandingQuantity } from '../../../domain/purchaseOrders';
import {
  getUnissuedQuantity,
  reservesStock,
} from '../../../domain/stockLevels';
import { ListRow, RowGroup, Section } from '../../../shared/components';
import { useFormatter, useRowLookup } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Item } from '../../../types';
import { useStockCommitments } from '../hooks/useStockCommitments';
import { PurchaseOrderRow } from './PurchaseOrderRow';

interface ItemCommitmentsSectionProps {
  item: Item;
}

/** The orders and projects behind an item's on-order and allocated figures. */
export function ItemCommitmentsSection({ item }: ItemCommitmentsSectionProps) {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormatter();
  const navigation = useAppNavigation();
  const getProject = useRowLookup('projects');
  const { openOrders, unissuedMaterials } = useStockCommitments();
  const orders = openOrders.filter(order =>
    sumOutstandingQuantity(order, item.id).gt(0),
  );
  const allocations = unissuedMaterials.flatMap(material => {
    const project =
      material.item_id === item.id && getProject(material.project_id);
    return project && reservesStock(project) ? { material, project } : [];
  });
  return (
    <>
      {orders.length > 0 && (
        <Section title={t('inventory.figures.onOrder')}>
          <RowGroup>
            {orders.map(order => (
              <PurchaseOrderRow
                key={order.id}
                order={order}
                value={formatQuantity(
                  sumOutstandingQuantity(order, item.id),
                  item.unit,
                )}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {allocations.length > 0 && (
        <Section title={t('inventory.detail.allocations')}>
          <RowGroup>
            {allocations.map(({ material, project }) => (
              <ListRow
                key={material.id}
                icon="sunny-outline"
                title={project.name}
                subtitle={joinLabels(
                  t(`enums.ProjectStatus.${project.status}`),
                  project.start_date && formatDate(project.start_date),
                )}
                value={formatQuantity(getUnissuedQuantity(material), item.unit)}
                onPress={() =>
                  navigation.navigate('ProjectDetail', {
                    projectId: project.id,
                    tab: 'materials',
                  })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
