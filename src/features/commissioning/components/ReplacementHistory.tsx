import { useTranslation } from 'react-i18next';
import { isInService, listReplacementChain } from '../../../domain/equipment';
import { Badge, ListRow, RowGroup, Section } from '../../../shared/components';
import { useFormatter, usePartitionRows } from '../../../shared/hooks';
import type { Equipment } from '../../../types';

interface UnitProps {
  unit: Equipment;
}

export function ServiceBadge({ unit }: UnitProps) {
  const { t } = useTranslation();
  return isInService(unit) ? (
    <Badge tone="success" label={t('commissioning.equipment.current')} />
  ) : (
    <Badge label={t('commissioning.equipment.replaced')} />
  );
}

/** Every unit that has held unit's position, newest first. It renders nothing if there was no replacement. */
export function ReplacementHistory({ unit }: UnitProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const chain = listReplacementChain(
    unit,
    usePartitionRows('equipment', unit.project_id),
  );
  if (chain.length === 1) {
    return null;
  }
  return (
    <Section title={t('commissioning.equipment.history')}>
      <RowGroup>
        {chain.reverse().map(row => (
          <ListRow
            key={row.id}
            title={row.serial_number}
            subtitle={t('commissioning.equipment.installedOn', {
              date: formatDate(row.installed_on, 'full'),
            })}
            recordId={row.id}
            trailing={<ServiceBadge unit={row} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
