import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchUnits } from '../../../domain/equipment';
import {
  Fab,
  RecordList,
  RowGroup,
  Screen,
  SearchBar,
  UnavailableScreen,
  type Action,
} from '../../../shared/components';
import { useRow } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { SerialCountRow } from '../components/SerialCountRow';
import { UnitRow } from '../components/UnitRow';
import { useCanWrite } from '../hooks/useFieldAccess';
import { useProjectEquipment } from '../hooks/useProjectEquipment';

export function ProjectEquipmentScreen({
  route,
  navigation,
}: ScreenProps<'ProjectEquipment'>) {
  const { t } = useTranslation();
  const { projectId } = route.params;
  const [query, setQuery] = useState('');
  const project = useRow('projects', projectId);
  const canAdd = useCanWrite('insert', 'equipment', projectId);
  const { units, serialCounts, getItem } = useProjectEquipment(projectId);
  const title = t('commissioning.equipment.title');
  if (!project) {
    return <UnavailableScreen title={title} />;
  }

  const unitsByItem = serialCounts.flatMap(({ itemId }) =>
    units.filter(unit => unit.item_id === itemId),
  );
  const openCapture = (itemId?: string) =>
    navigation.navigate('SerialCapture', { projectId, itemId });
  const addAction: Action = {
    label: t('commissioning.equipment.add'),
    onPress: () => openCapture(),
  };
  const summary = (
    <RowGroup>
      {serialCounts.map(count => (
        <SerialCountRow
          key={count.itemId}
          count={count}
          onPress={canAdd ? () => openCapture(count.itemId) : undefined}
        />
      ))}
    </RowGroup>
  );
  return (
    <Screen
      title={title}
      headerContent={
        units.length > 0 && (
          <SearchBar
            isStandalone
            placeholder={t('common.search')}
            value={query}
            onChange={setQuery}
          />
        )
      }
    >
      <RecordList
        items={searchUnits(unitsByItem, query)}
        renderItem={unit => <UnitRow unit={unit} />}
        getSectionTitle={unit => getItem(unit.item_id)?.name ?? ''}
        header={serialCounts.length > 0 && query === '' && summary}
        onClearFilters={query ? () => setQuery('') : undefined}
        emptyState={{
          icon: 'barcode-outline',
          tone: 'violet',
          title: t('commissioning.equipment.none'),
          message: t('commissioning.equipment.emptyMessage'),
          action: canAdd ? addAction : undefined,
        }}
      />
      {canAdd && units.length > 0 && <Fab {...addAction} />}
    </Screen>
  );
}
