import { useTranslation } from 'react-i18next';
import {
  ListRow,
  RowGroup,
  ScrollBody,
  Section,
} from '../../../shared/components';

const APPEARANCES = {
  customers: { icon: 'people-outline', tone: 'violet' },
  projects: { icon: 'sunny-outline', tone: 'primary' },
  invoices: { icon: 'receipt-outline', tone: 'success' },
  items: { icon: 'cube-outline', tone: 'warning' },
  equipment: { icon: 'barcode-outline', tone: 'neutral' },
} as const;

interface SearchHintsProps {
  tables: (keyof typeof APPEARANCES)[];
}

/** Says what can be found, while the query is empty. */
export function SearchHints({ tables }: SearchHintsProps) {
  const { t } = useTranslation();
  return (
    <ScrollBody>
      <Section title={t('search.hintsTitle')}>
        <RowGroup>
          {tables.map(table => (
            <ListRow
              key={table}
              {...APPEARANCES[table]}
              title={t(`search.tables.${table}`)}
              subtitle={t(`search.hints.${table}`)}
            />
          ))}
        </RowGroup>
      </Section>
    </ScrollBody>
  );
}
