import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ListRow,
  RowGroup,
  Section,
  type IconName,
} from '../../../shared/components';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import type { Tone } from '../../../theme';

export interface MenuEntry {
  routeName:
    | 'Accounting'
    | 'Hr'
    | 'Reports'
    | 'UserList'
    | 'CompanySettings'
    | 'AuditLog'
    | 'Settings';
  icon: IconName;
  tone: Tone;
  Trailing?: ComponentType;
}

interface MenuSectionProps {
  title: string;
  entries: readonly MenuEntry[];
}

/** Lists the entries that the role may open. With none, it renders nothing. */
export function MenuSection({ title, entries }: MenuSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowedRoutes = useAllowedRoutes();
  const allowedEntries = entries.filter(entry =>
    allowedRoutes.has(entry.routeName),
  );
  if (allowedEntries.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {allowedEntries.map(({ routeName, icon, tone, Trailing }) => (
          <ListRow
            key={routeName}
            icon={icon}
            tone={tone}
            title={t(`settings.more.${routeName}.title`)}
            subtitle={t(`settings.more.${routeName}.subtitle`)}
            trailing={Trailing && <Trailing />}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
