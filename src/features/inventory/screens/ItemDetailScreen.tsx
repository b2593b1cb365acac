import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isStockTracked } from '../../../domain/stockLevels';
import {
  ActionMenu,
  Button,
  Columns,
  PendingMark,
  RecordGate,
  Screen,
  TabStrip,
} from '../../../shared/components';
import { usePermissions } from '../../../shared/hooks';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import { spacing } from '../../../theme';
import type { Item } from '../../../types';
import { ItemHeading } from '../components/ItemHeading';
import { ItemHistory } from '../components/ItemHistory';
import { ItemOverview } from '../components/ItemOverview';
import { useItemActions } from '../hooks/useItemActions';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  return (
    <RecordGate table="items" id={route.params.itemId}>
      {item => <ItemDetail item={item} />}
    </RecordGate>
  );
}

type ItemTab = 'overview' | 'history';

interface ItemDetailProps {
  item: Item;
}

function ItemDetail({ item }: ItemDetailProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const permissions = usePermissions();
  const menuActions = useItemActions(item);
  const [tab, setTab] = useState<ItemTab>('overview');
  const hasHistory =
    item.is_stocked && permissions.canAll('read', 'stock_movements');
  const canMoveStock =
    isStockTracked(item) && permissions.can('insert', 'stock_movements');
  const openMovementForm = (type: 'receive' | 'issue') =>
    navigation.navigate('StockMovementForm', { itemId: item.id, type });
  return (
    <Screen
      title={t('enums.TableName.items')}
      actions={<ActionMenu title={item.name} actions={menuActions} />}
      headerContent={
        <>
          <View style={styles.heading}>
            <ItemHeading
              item={item}
              titleVariant="title"
              subtitle={joinLabels(
                item.sku,
                t(`enums.ItemCategory.${item.category}`),
              )}
            >
              <PendingMark recordId={item.id} />
            </ItemHeading>
          </View>
          {hasHistory && (
            <TabStrip<ItemTab>
              options={[
                { value: 'overview', label: t('inventory.detail.overview') },
                { value: 'history', label: t('inventory.detail.history') },
              ]}
              value={tab}
              onChange={setTab}
            />
          )}
        </>
      }
      footer={
        canMoveStock && (
          <Columns gap={spacing.sm}>
            <Button
              variant="secondary"
              icon="arrow-down-outline"
              label={t('enums.MovementType.receive')}
              onPress={() => openMovementForm('receive')}
            />
            <Button
              icon="arrow-up-outline"
              label={t('enums.MovementType.issue')}
              onPress={() => openMovementForm('issue')}
            />
          </Columns>
        )
      }
    >
      {hasHistory && tab === 'history' ? (
        <ItemHistory item={item} />
      ) : (
        <ItemOverview item={item} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: spacing.sm } });
