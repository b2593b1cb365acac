import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isInService, searchUnits } from '../../../domain/equipment';
import {
  AppText,
  Badge,
  Card,
  LoadingBoundary,
  Section,
} from '../../../shared/components';
import {
  useDebouncedValue,
  useFormatter,
  useRow,
  useRows,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Equipment } from '../../../types';
import { describeWarranty } from '../utils/descriptions';

const SEARCH_DELAY_MS = 250;
const MIN_QUERY_LENGTH = 4;
const MAX_MATCH_COUNT = 5;

interface SerialMatchesSectionProps {
  query: string;
  /** Rendered while there is no match. */
  fallback?: ReactNode;
}

/**
 * The units whose serial number holds query. The equipment table is large, so it is
 * loaded and searched only after typing pauses, and only for a query with a digit.
 */
export function SerialMatchesSection({
  query,
  fallback = false,
}: SerialMatchesSectionProps) {
  const debouncedQuery = useDebouncedValue(query.trim(), SEARCH_DELAY_MS, '');
  if (debouncedQuery.length < MIN_QUERY_LENGTH || !/\d/.test(debouncedQuery)) {
    return fallback;
  }
  return (
    <LoadingBoundary fallback={fallback}>
      <SerialMatches query={debouncedQuery} fallback={fallback} />
    </LoadingBoundary>
  );
}

function SerialMatches({ query, fallback }: SerialMatchesSectionProps) {
  const { t } = useTranslation();
  const units = useRows('equipment');
  const matches = useMemo(() => searchUnits(units, query), [units, query]);
  const hiddenCount = matches.length - MAX_MATCH_COUNT;
  if (matches.length === 0) {
    return fallback;
  }
  return (
    <Section title={t('commissioning.equipment.matches')}>
      {matches.slice(0, MAX_MATCH_COUNT).map(unit => (
        <SerialMatchCard key={unit.id} unit={unit} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="secondary" align="center">
          {t('commissioning.equipment.moreMatches', { count: hiddenCount })}
        </AppText>
      )}
    </Section>
  );
}

interface SerialMatchCardProps {
  unit: Equipment;
}

function SerialMatchCard({ unit }: SerialMatchCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const project = useRow('projects', unit.project_id);
  const item = useRow('items', unit.item_id);
  return (
    <Card
      title={unit.serial_number}
      trailing={
        !isInService(unit) && (
          <Badge label={t('commissioning.equipment.replaced')} />
        )
      }
      style={styles.card}
      onPress={() =>
        navigation.navigate('EquipmentDetail', {
          projectId: unit.project_id,
          equipmentId: unit.id,
        })
      }
    >
      <AppText>{joinLabels(project?.name, project?.site_address)}</AppText>
      <AppText variant="secondary">
        {joinLabels(item?.name, describeWarranty(unit, formatter, t))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 } });
